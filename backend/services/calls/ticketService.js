import { before, HOUR, MINUTE } from '../../../common/time.js';
import * as calls from '../../queries/appointments/calls.js';
import { notFound, notSignedIn } from '../../utils/errors.js';
import { hashToken, randomToken } from '../../utils/tokens.js';
import { admit } from './roomService.js';

const TICKET_LIFE = 2 * MINUTE;
const PASS_LIFE = 12 * HOUR;

const SPENT = ['This link has expired or was already used.', { code: 'link_spent' }];

/** The room's address with a ticket in its fragment, which a browser sends to no server. */
export async function issueTicket(context, user, appointmentId) {
  await admit(context, user, appointmentId, ['early', 'open']);
  const ticket = randomToken();
  await calls.saveTicket(
    context.db,
    { sessionId: user.sessionId, appointmentId },
    { ticketHash: hashToken(ticket), issuedAt: context.clock.now() },
  );
  return { url: `${context.settings.PUBLIC_URL}/calls/${appointmentId}#${ticket}` };
}

export async function redeemTicket({ db, clock }, appointmentId, { ticket }) {
  const callPass = randomToken();
  const traded = await calls.tradeTicket(db, {
    appointmentId,
    ticketHash: hashToken(ticket),
    passHash: hashToken(callPass),
    issuedSince: before(clock.now(), TICKET_LIFE),
  });
  // Not a 401, which would sign out whoever is signed in to that browser.
  if (!traded) throw notFound(...SPENT);
  return { callPass };
}

/** The pass's holder as `{id, role, timeZone, onlyCallId}`, or a 401. */
export async function authenticatePass({ db, clock }, callPass) {
  const holder =
    typeof callPass === 'string' &&
    (await calls.findPassHolder(db, hashToken(callPass), before(clock.now(), PASS_LIFE)));
  if (!holder) throw notSignedIn(...SPENT);
  return holder;
}

export const forgetOldTickets = ({ db, clock }) =>
  calls.deleteTicketsIssuedBy(db, before(clock.now(), PASS_LIFE));
