import { createAdapters } from '../backend/adapters/index.js';
import { createLogger } from '../backend/config/logger.js';
import { readSettings, SettingsError } from '../backend/config/settings.js';
import { openContext } from '../backend/context.js';
import { devEnvironment } from './environment.js';
import { ensureDatabase, PostgresError } from './postgres.js';

/** Runs `work(context)` on the development database, creating and migrating it first. */
export async function withDevContext(work, adapters) {
  try {
    const settings = readSettings(devEnvironment);
    await ensureDatabase(settings.DATABASE_URL);
    const log = createLogger({ level: 'warn' });
    const context = await openContext(settings, { ...createAdapters(settings), log, ...adapters });
    await work(context).finally(context.db.close);
  } catch (error) {
    console.error(
      error instanceof PostgresError || error instanceof SettingsError ? error.message : error,
    );
    process.exit(1);
  }
}
