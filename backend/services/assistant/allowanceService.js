import { DateTime } from 'luxon';
import { ASSISTANT_TURNS_PER_DAY as LIMIT } from '../../../common/limits.js';
import { countTurn, findUsage } from '../../queries/assistant/assistantTurns.js';
import { limitReached } from '../../utils/errors.js';

const nextReset = (now) =>
  DateTime.fromJSDate(now, { zone: 'UTC' }).startOf('day').plus({ days: 1 });

export async function getAllowance({ db, clock }, lawyer) {
  const now = clock.now();
  const used = (await findUsage(db, lawyer.id, now))?.turns ?? 0;
  return { limit: LIMIT, turnsLeft: LIMIT - used, resetsAt: nextReset(now).toJSDate() };
}

export async function reserveTurn({ db }, lawyer, now) {
  if (await countTurn(db, lawyer.id, now, LIMIT)) return;
  const reset = nextReset(now)
    .setZone(lawyer.timeZone)
    .toFormat("h:mm a ZZZZ 'on' cccc, LLLL d", { locale: 'en-US' });
  throw limitReached(
    `You have reached the limit of ${LIMIT} assistant turns a day. It resets at ${reset}.`,
  );
}
