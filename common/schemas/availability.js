import { z } from 'zod';
import { MAX_BLOCKED_DATES, MAX_WEEKLY_RANGES, SLOT_MINUTES } from '../limits.js';
import { MINUTES_PER_DAY } from '../time.js';
import { calendarDate, list, refuse, wholeNumber } from './fields.js';

export const slotMinutes = wholeNumber(
  SLOT_MINUTES.min,
  SLOT_MINUTES.max,
  `Enter a length from ${SLOT_MINUTES.min} to ${SLOT_MINUTES.max} minutes.`,
);

const rule = z.object(
  {
    weekday: wholeNumber(0, 6, 'A weekday is 0 (Sunday) to 6 (Saturday).'),
    startMin: wholeNumber(0, MINUTES_PER_DAY - 1, 'Enter a start time, such as 9:00 AM.'),
    endMin: wholeNumber(1, MINUTES_PER_DAY, 'Enter an end time, such as 5:00 PM.'),
    slotMinutes,
  },
  'Give each range a weekday, a start, an end and a slot length.',
);

function checkRanges(rules, issues) {
  rules.forEach(({ weekday, startMin, endMin, slotMinutes: length }, index) => {
    const overlaps = (other) =>
      other.weekday === weekday && other.startMin < endMin && startMin < other.endMin;
    if (endMin <= startMin) {
      refuse(issues, [index], 'A range must end after it starts.');
    } else if (endMin - startMin < length) {
      refuse(issues, [index], `A range must be long enough for one ${length}-minute slot.`);
    } else if (rules.slice(0, index).some(overlaps)) {
      refuse(issues, [index], 'Ranges on the same day cannot overlap.');
    }
  });
}

export const availabilitySchema = z.object({
  rules: list(rule, MAX_WEEKLY_RANGES).superRefine(checkRanges),
  blockedDates: list(calendarDate, MAX_BLOCKED_DATES).default([]),
});
