import { fileURLToPath } from 'node:url';
import { createAdapters } from './adapters/index.js';
import { readSettings } from './config/settings.js';
import { runAsProcess, startService } from './lifecycle.js';
import { serveWebApp } from './middleware/webApp.js';

const WEB_EXPORT = fileURLToPath(new URL('../dist', import.meta.url));

await runAsProcess(() => {
  const settings = readSettings(process.env);
  return startService({
    settings,
    adapters: createAdapters(settings),
    web: serveWebApp(WEB_EXPORT),
  });
});
