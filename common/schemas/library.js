import { z } from 'zod';
import { TEXT_LIMITS } from '../limits.js';
import { formatCount, tidyParagraphs } from '../text.js';
import { calendarDate, filter, line, pageSchema, refuse, typedWords } from './fields.js';

const MAX_TEXT = 5_000_000;

const KIND_MESSAGE = 'Choose case or statute.';
const YEAR_MESSAGE = 'Give a year such as 1966, or a date such as 1966-06-13.';

const kind = z.enum(['case', 'statute'], KIND_MESSAGE);

/** One line of an import file. */
export const authoritySchema = z.object(
  {
    kind: z.string(KIND_MESSAGE).trim().toLowerCase().pipe(kind),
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
    .union([z.string(), z.number()], YEAR_MESSAGE)
    .transform((value) =>
      String(value)
        .trim()
        .replace(/^\d{4}$/, `$&-${monthAndDay}`),
    )
    .refine((date) => calendarDate.safeParse(date).success, YEAR_MESSAGE);

export const librarySearchSchema = pageSchema
  .extend({
    q: typedWords,
    kind: filter(kind),
    jurisdiction: filter(line(TEXT_LIMITS.jurisdiction)),
    from: filter(dateOrYear('01-01')),
    to: filter(dateOrYear('12-31')),
  })
  .superRefine(({ from, to }, issues) => {
    if (from > to && /^\d{4}-/.test(from)) refuse(issues, ['to'], 'Give a date after the first.');
  });
