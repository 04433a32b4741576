import { createAdapters } from '../backend/adapters/index.js';
import { createLogger } from '../backend/config/logger.js';
import { readSettings } from '../backend/config/settings.js';
import { runAsProcess, startService } from '../backend/lifecycle.js';
import { addressOf, devEnvironment } from './environment.js';

await runAsProcess(() => {
  const settings = readSettings(devEnvironment);
  return startService({
    settings,
    adapters: { ...createAdapters(settings), log: createLogger({ level: 'warn' }) },
    web: (req, res) => res.redirect(addressOf('app') + req.url),
  });
});
