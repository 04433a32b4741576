function listen(type, listener) {
  window.addEventListener(type, listener);
  return () => window.removeEventListener(type, listener);
}

/** Calls `listener` with the new value when another tab writes this storage key. */
export const onOtherWindowWrite = (key, listener) =>
  listen('storage', (event) => event.key === key && listener(event.newValue));

export const warnBeforeUnload = () => listen('beforeunload', (event) => event.preventDefault());

export const reloadWindow = () => window.location.reload();

export const hasWindowFocus = () => document.hasFocus();
