/** Keeps a release's files in the browser, so that a reload while offline still opens the app. */
export function registerServiceWorker() {
  // The development server makes no worker, and private windows may refuse one.
  if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
}
