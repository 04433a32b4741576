import { createAdapters } from '../adapters/index.js';
import { createLogger } from '../config/logger.js';
import { readSettings, SettingsError } from '../config/settings.js';
import { openContext } from '../context.js';
import { ApiError } from '../utils/errors.js';
import * as addModerator from './addModerator.js';
import * as importLibrary from './importLibrary.js';
import * as rotateKeys from './rotateKeys.js';

/** Each command exports `usage`, `accepts(args)` and `run(context, args)`. */
const COMMANDS = new Map([
  ['add-moderator', addModerator],
  ['import-library', importLibrary],
  ['rotate-keys', rotateKeys],
]);

const [name, ...args] = process.argv.slice(2);
const command = COMMANDS.get(name);

if (!command?.accepts(args)) {
  console.error('Usage:');
  for (const [each, { usage }] of COMMANDS) console.error(`  npm run admin -- ${each} ${usage}`);
  process.exit(2);
}

let context;
try {
  const settings = readSettings(process.env);
  const log = createLogger({ level: 'warn', stream: process.stderr });
  context = await openContext(settings, { ...createAdapters(settings), log });
  await command.run(context, args);
} catch (error) {
  console.error(
    error instanceof SettingsError || error instanceof ApiError ? error.message : error,
  );
  process.exitCode = 1;
} finally {
  await context?.db.close();
}
