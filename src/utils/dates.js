import { DateTime } from 'luxon';
import { formatDateTime, formatter, inZone } from '../../common/dates.js';
import { MINUTE } from '../../common/time';

export { formatDateTime, inZone };

export const formatTime = formatter('h:mm a');
export const formatDay = formatter('cccc, LLLL d');
export const formatDate = formatter('LLL d, yyyy');
export const formatMonth = formatter('LLLL yyyy');

export const formatTimeRange = ({ startAt, endAt }, zone) =>
  `${formatTime(startAt, zone)} – ${inZone(endAt, zone).toFormat('h:mm a ZZZZ')}`;

export const formatAgo = (instant) =>
  Date.now() - new Date(instant) < MINUTE ? 'just now' : inZone(instant).toRelative();

/** "New York time" for America/New_York. */
export const zoneLabel = (zone) =>
  zone.includes('/') ? `${zone.split('/').at(-1).replaceAll('_', ' ')} time` : zone;

export const deviceZone = () => DateTime.local().zoneName;
