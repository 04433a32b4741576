// The operator's commands, against the development database.
import { devEnvironment } from './environment.js';

Object.assign(process.env, devEnvironment);
await import('../backend/scripts/admin.js');
