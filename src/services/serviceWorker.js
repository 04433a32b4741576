/** An installed app already opens offline. See the web twin. */
export function registerServiceWorker() {}
