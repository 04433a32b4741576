import { createDatabase } from './adapters/database.js';
import { migrate } from './adapters/migrate.js';
import { NO_SOCKETS } from './adapters/realtime.js';
import { checkDeployment } from './services/operations/deploymentService.js';
import { createBackground } from './utils/background.js';
import { createCipher } from './utils/cipher.js';

/**
 * The context is the first argument of every service: the settings, the adapters and the clock,
 * the cipher, and a database that is migrated and agrees with the settings.
 */
export async function openContext(settings, adapters, { statementTimeout } = {}) {
  const cipher = createCipher(settings.ENCRYPTION_KEYS);
  const context = {
    ...adapters,
    settings,
    realtime: NO_SOCKETS,
    background: createBackground(),
    cipher,
    db: createDatabase(
      { connectionString: settings.DATABASE_URL, keyId: cipher.keyIds[0], statementTimeout },
      adapters.log,
    ),
  };
  try {
    await migrate(context);
    await checkDeployment(context);
    return context;
  } catch (error) {
    await context.db.close();
    throw error;
  }
}
