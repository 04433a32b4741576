import { after, before, MINUTE, toMillis } from './time.js';

const ROOM_OPENS_BEFORE = 10 * MINUTE;
export const ROOM_CLOSES_AFTER = 30 * MINUTE;

/** A video appointment's room. Its `state` is unconfirmed, early, open or closed. */
export function roomOf({ status, startAt, endAt }, now) {
  const opensAt = before(startAt, ROOM_OPENS_BEFORE);
  const closesAt = after(endAt, ROOM_CLOSES_AFTER);
  const inState = (state) => ({ state, opensAt, closesAt });
  if (status === 'requested') return inState('unconfirmed');
  if (status !== 'confirmed' || toMillis(now) >= closesAt) return inState('closed');
  return inState(toMillis(now) < opensAt ? 'early' : 'open');
}

/** Why a room in each other state than open cannot be entered. */
export const ROOM_REFUSALS = {
  unconfirmed: 'This appointment has not been accepted yet.',
  early: `The room opens ${ROOM_OPENS_BEFORE / MINUTE} minutes before the start.`,
  closed: 'The appointment has ended, been moved or been cancelled.',
};

/** Looking in only after the end is not attending. */
export const clientAttended = ({ call, endAt }) =>
  Boolean(call?.clientJoinedAt) && toMillis(call.clientJoinedAt) < toMillis(endAt);
