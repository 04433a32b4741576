import { formatDate, formatDay, formatTime, inZone } from '../../utils/dates';

function daysAgo(instant, zone) {
  const dayOf = (moment) => inZone(moment, zone).startOf('day');
  return Math.round(dayOf(Date.now()).diff(dayOf(instant), 'days').days);
}

export function dayLabel(instant, zone) {
  const days = daysAgo(instant, zone);
  return ['Today', 'Yesterday'][days] ?? (days < 180 ? formatDay : formatDate)(instant, zone);
}

export const listTime = (instant, zone) =>
  [formatTime(instant, zone), 'Yesterday'][daysAgo(instant, zone)] ?? formatDate(instant, zone);

export const isPicture = ({ mimeType }) => mimeType.startsWith('image/');

export function describeFile(attachment) {
  const kilobytes = Math.ceil(attachment.sizeBytes / 1024);
  const size = kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
  return `${isPicture(attachment) ? 'Picture' : 'PDF'} · ${size}`;
}

export const closedNote = ({ closedBecause, other }, role) =>
  ({
    deleted: 'This account was deleted. You can still read the conversation.',
    you_blocked: `You blocked ${other.name}. That stops messages and new bookings.`,
    declined:
      role === 'client'
        ? `${other.name} declined your request. Booking a consultation reopens this conversation.`
        : 'You declined this request. A booking would reopen the conversation.',
  })[closedBecause] ?? 'This conversation is closed.';
