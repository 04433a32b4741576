import { before, DAY, HOUR, SECOND } from '../../../common/time.js';
import * as calendars from '../../queries/appointments/calendars.js';
import { notFound } from '../../utils/errors.js';
import { hashToken, randomToken } from '../../utils/tokens.js';
import { calendarEvent, calendarFile } from './calendarFile.js';

const HISTORY = 90 * DAY;
const MAX_EVENTS = 1500;

/** `{url}`, which is null while the feed is off. */
export async function getFeed({ db, cipher, settings }, user) {
  const feed = await calendars.findFeed(db, user.id);
  return { url: feed && `${settings.PUBLIC_URL}/api/calendars/${cipher.open(feed.token)}.ics` };
}

/** Gives the feed a new address. Any earlier one stops working. */
export async function renewFeed(context, user) {
  const token = randomToken();
  await calendars.saveFeed(context.db, {
    userId: user.id,
    token: context.cipher.seal(token),
    tokenHash: hashToken(token),
  });
  return getFeed(context, user);
}

export async function revokeFeed(context, user) {
  await calendars.deleteFeed(context.db, user.id);
  return getFeed(context, user);
}

export async function getFeedOwner({ db }, token) {
  const owner = await calendars.findFeedOwner(db, hashToken(token));
  if (!owner) throw notFound('This calendar link was turned off or replaced.');
  return owner;
}

export async function writeFeed(context, user) {
  const since = before(context.clock.now(), HISTORY);
  const appointments = await calendars.findKeptEvents(context.db, user.id, since, MAX_EVENTS);
  return calendarFile({
    name: 'Counselhall',
    ttl: HOUR / SECOND,
    events: appointments.map((appointment) => calendarEvent(context, appointment)),
  });
}
