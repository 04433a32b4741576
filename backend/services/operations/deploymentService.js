import { SettingsError } from '../../config/settings.js';
import { lockDeployment, ping, updateDeployment } from '../../queries/operations/deployment.js';
import { inTransaction } from '../../utils/transaction.js';

/** Refuses settings under which stored data would be unreadable or would change its meaning. */
export function checkDeployment(context) {
  const { keyIds } = context.cipher;
  const currency = context.settings.CURRENCY;
  return inTransaction(context, async ({ db }) => {
    const stored = await lockDeployment(db, currency);
    const problems = stored.keyIds
      .filter((id) => !keyIds.includes(id))
      .map((id) => `ENCRYPTION_KEYS lacks a key that this database was written with (id ${id})`);
    if (stored.retiredKeyIds.includes(keyIds[0]))
      problems.push('ENCRYPTION_KEYS starts with a key that was rotated out: put the newest first');
    if (stored.hasAmounts && stored.currency !== currency) {
      problems.push(`CURRENCY must stay ${stored.currency}: fees are stored in it`);
    }
    if (problems.length > 0) throw new SettingsError(problems);
    await updateDeployment(db, { currency, keyIds: [...new Set([...stored.keyIds, keyIds[0]])] });
  });
}

export async function checkHealth({ db }) {
  await ping(db);
  return { status: 'ready' };
}
