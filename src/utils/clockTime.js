import { MINUTES_PER_DAY } from '../../common/time.js';

const CLOCK_TIME = /^(\d{1,2})(?:[:.h]?([0-5]\d))?(?:([ap])\.?m?\.?)?$/;
const NAMED = new Map([
  ['noon', '12pm'],
  ['midnight', '12am'],
]);

/** Minutes after midnight for "9", "9:30am", "1730" or "noon"; NaN for anything else. */
export function parseClockTime(text, { isEnd = false } = {}) {
  const compact = text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
  const [, hour, minute = 0, half] = CLOCK_TIME.exec(NAMED.get(compact) ?? compact) ?? [];
  if (half && (hour < 1 || hour > 12)) return NaN;
  const minutes =
    (half ? (hour % 12) + (half === 'p' ? 12 : 0) : Number(hour)) * 60 + Number(minute);
  if (minutes > MINUTES_PER_DAY) return NaN;
  return isEnd && minutes === 0 ? MINUTES_PER_DAY : minutes;
}

export function formatClockTime(minutes) {
  const hour = Math.floor(minutes / 60) % 24;
  return `${hour % 12 || 12}:${String(minutes % 60).padStart(2, '0')} ${hour < 12 ? 'AM' : 'PM'}`;
}
