export function onWindowEvent(type, listener) {
  window.addEventListener(type, listener);
  return () => window.removeEventListener(type, listener);
}

export const windowPath = () => window.location.pathname;

/** Calls `listener` with the new value when another tab writes this storage key. */
export const onOtherWindowWrite = (key, listener) =>
  onWindowEvent('storage', (event) => event.key === key && listener(event.newValue));

export const warnBeforeUnload = () =>
  onWindowEvent('beforeunload', (event) => event.preventDefault());

export const reloadWindow = () => window.location.reload();

export const hasWindowFocus = () => document.hasFocus();
