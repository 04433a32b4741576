import { pluralise } from '../../common/text.js';
import { rotateKeys } from '../services/operations/keyRotationService.js';

export const usage = '';

export const accepts = (args) => args.length === 0;

export async function run(context) {
  await rotateKeys(context, ({ table, name }, count) =>
    console.log(`${table}.${name}: ${pluralise(count, 'value')} encrypted again`),
  );
  console.log(
    'Done. ENCRYPTION_KEYS now needs only its first key. Keep the others with your older backups.',
  );
}
