// A phone app has one window, which cannot be reloaded. See the web twin.

export const onWindowEvent = () => () => {};

export const windowPath = () => '';

export const onOtherWindowWrite = () => () => {};

export const warnBeforeUnload = () => () => {};

export const reloadWindow = () => {};

export const hasWindowFocus = () => true;

export const BROWSER_TEXT_SCALE = 1;
