import PQueue from 'p-queue';
import {
  countOtherWriters,
  lockDeployment,
  updateDeployment,
} from '../../queries/operations/deployment.js';
import * as sealed from '../../queries/operations/sealedValues.js';
import { conflict } from '../../utils/errors.js';
import { inTransaction } from '../../utils/transaction.js';

const ROWS_PER_PAGE = 1000;
// A value can be a file of 10 MB.
const VALUES_AT_ONCE = 4;

async function requireNoOtherWriter({ db }) {
  if ((await countOtherWriters(db)).count === 0) return;
  throw conflict(
    'A running server or command still encrypts with another key. Restart it with these ENCRYPTION_KEYS, then run this again.',
  );
}

const resealValue = (context, column, rowKey) =>
  inTransaction(context, async ({ db, cipher }) => {
    const row = await sealed.lockSealedValue(db, column, rowKey);
    if (!row) return;
    await sealed.replaceSealedValue(db, column, rowKey, cipher.seal(cipher.openBytes(row.value)));
  });

async function resealColumn(context, column) {
  const queue = new PQueue({ concurrency: VALUES_AT_ONCE });
  let count = 0;
  let rows = [];
  do {
    rows = await sealed.findKeysOfRows(context.db, column, rows.at(-1)?.rowKey, ROWS_PER_PAGE);
    const tasks = rows
      .filter(({ keyId }) => keyId !== null && keyId !== context.cipher.keyIds[0])
      .map(
        ({ rowKey }) =>
          () =>
            resealValue(context, column, rowKey).catch((cause) => {
              queue.clear();
              throw conflict(
                `Stopped at ${column.table}.${column.name} of row ${rowKey}, so keep every key: ${cause.message}`,
              );
            }),
      );
    await queue.addAll(tasks);
    count += tasks.length;
  } while (rows.length === ROWS_PER_PAGE);
  return count;
}

async function resealEverything(context, onProgress) {
  let total = 0;
  for (const column of await sealed.findSealedColumns(context.db)) {
    const count = await resealColumn(context, column);
    if (count > 0) onProgress(column, count);
    total += count;
  }
  return total;
}

const changeDeployment = (context, changesFor) =>
  inTransaction(context, async ({ db, settings }) =>
    updateDeployment(db, await changesFor(await lockDeployment(db, settings.CURRENCY), db)),
  );

/** This also stops a server that was cut off from the database meanwhile, and so went unseen. */
const retireOldKeys = (context) =>
  changeDeployment(context, async ({ keyIds, retiredKeyIds }, db) => {
    await requireNoOtherWriter({ db });
    const old = keyIds.filter(
      (id) => id !== context.cipher.keyIds[0] && !retiredKeyIds.includes(id),
    );
    for (const id of old) await sealed.refuseValuesOfKey(db, id);
    return { retiredKeyIds: [...retiredKeyIds, ...old] };
  });

/**
 * Seals every stored value with the first key, after which the others are no longer needed. Each
 * value names its key and commits by itself, so a run that was stopped carries on when run again.
 */
export async function rotateKeys(context, onProgress) {
  await requireNoOtherWriter(context);
  await resealEverything(context, onProgress);
  await retireOldKeys(context);
  await requireNoOtherWriter(context);
  let resealed;
  do {
    resealed = await resealEverything(context, onProgress);
  } while (resealed > 0);
  await changeDeployment(context, ({ keyIds, retiredKeyIds }) => ({
    keyIds: keyIds.filter((id) => !retiredKeyIds.includes(id)),
  }));
}
