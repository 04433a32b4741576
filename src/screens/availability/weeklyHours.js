import { formatClockTime, parseClockTime } from '../../utils/clockTime.js';

// The editor holds `week`: for each weekday, a list of `{start, end}` as they were typed.

export const WEEKDAYS = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

const asText = (startMin, endMin) => ({
  start: formatClockTime(startMin),
  end: formatClockTime(endMin),
});

export const weekFromRules = (rules) =>
  WEEKDAYS.map((_, day) =>
    rules
      .filter(({ weekday }) => weekday === day)
      .map(({ startMin, endMin }) => asText(startMin, endMin)),
  );

/** The rules to send, each with the `position` that it has within its day. */
export const rulesFromWeek = (week, slotMinutes) =>
  week.flatMap((ranges, weekday) =>
    ranges.map(({ start, end }, position) => ({
      weekday,
      position,
      startMin: parseClockTime(start),
      endMin: parseClockTime(end, { isEnd: true }),
      slotMinutes,
    })),
  );

/** Office hours for an empty day; otherwise two hours, after an hour's break. */
export function nextRange(ranges) {
  if (ranges.length === 0) return asText(9 * 60, 17 * 60);
  const start = parseClockTime(ranges.at(-1).end, { isEnd: true }) + 60;
  return start <= 22 * 60 ? asText(start, start + 120) : { start: '', end: '' };
}
