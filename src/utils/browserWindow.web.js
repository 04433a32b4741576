export function onWindowEvent(type, listener) {
  window.addEventListener(type, listener);
  return () => window.removeEventListener(type, listener);
}

export const windowPath = () => window.location.pathname;

/** Calls `listener` with each storage key that another tab writes, and its new value. */
export const onOtherWindowWrite = (listener) =>
  onWindowEvent('storage', ({ key, newValue }) => key && listener(key, newValue));

export const warnBeforeUnload = () =>
  onWindowEvent('beforeunload', (event) => event.preventDefault());

export const reloadWindow = () => window.location.reload();

export const hasWindowFocus = () => document.hasFocus();

export const BROWSER_TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
