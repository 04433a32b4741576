import { DAY, HOUR } from '../../../common/time.js';
import { closeLease, leaseDueNotices } from '../../queries/notices/notices.js';
import { KINDS } from './kinds/index.js';
import { mailNotice } from './mailService.js';
import { pushNotice } from './pushService.js';
import { getSettings } from './settingsService.js';

const SENT_AT_ONCE = 5;

/** Each is named as its adapter is in the context. */
const CHANNELS = {
  mail: { send: mailNotice, triedFor: 7 * DAY },
  push: { send: pushNotice, triedFor: 6 * HOUR },
};

async function isWanted(context, channel, notice, kind) {
  // A mail that goes at once is a record to keep. Any other only draws attention.
  const isRecord = channel === 'mail' && kind.mailAfter === 0;
  const isTooOld = context.clock.now() - notice.createdAt > CHANNELS[channel].triedFor;
  if (!notice.email || isTooOld || (notice.readAt && !isRecord)) return false;
  if (await kind.isOutdated?.(context, notice)) return false;
  if (channel === 'mail' && (await kind.isCoveredByMail?.(context, notice))) return false;
  return (await getSettings(context, notice.userId))[channel][kind.topic];
}

/** Whether the notice is done with. One that is not comes due again by itself. */
async function deliver(context, channel, notice) {
  const kind = KINDS[notice.kind];
  try {
    if (await isWanted(context, channel, notice, kind)) {
      await CHANNELS[channel].send(context, notice, kind);
    }
    await closeLease(context.db, channel, notice);
    return true;
  } catch (error) {
    context.log.failure('A notice was not delivered', error, { channel, noticeId: notice.id });
    return false;
  }
}

async function deliverBatch(context, channel) {
  const due = await leaseDueNotices(context.db, channel, context.clock.now(), SENT_AT_ONCE);
  const outcomes = await Promise.all(due.map((notice) => deliver(context, channel, notice)));
  return outcomes.includes(true);
}

const deliverDue = (channel) => async (context) => {
  if (!context[channel]) return;
  while (!context.background.isAborted()) {
    const madeProgress = await deliverBatch(context, channel);
    if (!madeProgress) return;
  }
};

export const mailNotices = deliverDue('mail');
export const pushNotices = deliverDue('push');
