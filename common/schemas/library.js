import { z } from 'zod';
import { TEXT_LIMITS } from '../limits.js';
import { formatCount, tidyParagraphs } from '../text.js';
import { calendarDate, filter, line, pageSchema, refuse } from './fields.js';

const MAX_TEXT = 5_000_000;

const kind = z.enum(['case', 'statute'], 'Choose case or statute.');

/** One line of an import file. */
export const authoritySchema = z.object(
  {
    kind: z.preprocess((value) => String(value).trim().toLowerCase(), kind),
    title: line(5000, 'Give the title.'),
    citation: line(300, 'Give the citation.').regex(/[\p{L}\p{N}]/u, 'Give the citation.'),
    court: filter(line(300)),
    jurisdiction: line(TEXT_LIMITS.jurisdiction, 'Give the jurisdiction.'),
    date: filter(calendarDate),
    text: z
      .string('Give the text.')
      .overwrite(tidyParagraphs)
      .min(1, 'Give the text.')
      .max(MAX_TEXT, `Use at most ${formatCount(MAX_TEXT)} characters.`),
  },
  'Write one JSON object on each line.',
);

/** A date, or a year that stands for its `monthAndDay`. */
const dateOrYear = (monthAndDay) =>
  z
    .unknown()
    .transform((value) =>
      String(value)
        .trim()
        .replace(/^\d{4}$/, `$&-${monthAndDay}`),
    )
    .refine(
      (date) => calendarDate.safeParse(date).success,
      'Give a year such as 1966, or a date such as 1966-06-13.',
    );

export const librarySearchSchema = pageSchema
  .extend({
    q: filter(line(TEXT_LIMITS.search)),
    kind: filter(kind),
    jurisdiction: filter(line(TEXT_LIMITS.jurisdiction)),
    from: filter(dateOrYear('01-01')),
    to: filter(dateOrYear('12-31')),
  })
  .superRefine(({ from, to }, issues) => {
    if (from > to && /^\d{4}-/.test(from)) refuse(issues, ['to'], 'Give a date after the first.');
  });
