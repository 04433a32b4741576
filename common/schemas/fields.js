import { z } from 'zod';
import { TEXT_LIMITS } from '../limits.js';
import { PRACTICE_AREAS } from '../practiceAreas.js';
import { countCharacters, formatCount, tidyLine, tidyParagraphs } from '../text.js';

const textField = (tidy) => (limit, whenMissing) =>
  z
    .string(whenMissing ?? 'Enter text here.')
    .overwrite(tidy)
    .refine((text) => !whenMissing || text !== '', whenMissing)
    .refine(
      (text) => countCharacters(text) <= limit,
      `Use at most ${formatCount(limit)} characters.`,
    );

/** `line(limit, whenMissing)`: one line of text, required when it has a `whenMissing` message. */
export const line = textField(tidyLine);

/** As `line`, but line breaks are kept. */
export const paragraphs = textField(tidyParagraphs);

/** An optional text field that an empty string or null clears. */
export const clearable = (field) => field.transform((text) => text || null).nullish();

export const number = (min, max, message) => z.number(message).min(min, message).max(max, message);

export const wholeNumber = (min, max, message) => number(min, max, message).int(message);

/** A count from 1 that fits PostgreSQL's integer. */
export const serialNumber = (message) => wholeNumber(1, 2 ** 31 - 1, message);

export const trueOrFalse = z.boolean('Send true or false.');

export const id = (message) => z.guid(message).toLowerCase();

// PostgreSQL has no year 0, and nobody means a year before 1000.
const PLAUSIBLE_YEAR = /^[1-8]/;

/** It is rewritten in UTC, since PostgreSQL refuses some offsets and fractions that ISO 8601 allows. */
export const instant = (message) =>
  z.iso
    .datetime({ offset: true, error: message })
    .regex(PLAUSIBLE_YEAR, message)
    .transform((text) => new Date(text).toISOString());

const DATE_MESSAGE = 'Give a date such as 2027-03-01.';

export const calendarDate = z.iso.date(DATE_MESSAGE).regex(PLAUSIBLE_YEAR, DATE_MESSAGE);

/** A list whose length is checked before its items, so that a huge one is refused quickly. */
export const list = (item, limit, whenEmpty) =>
  z
    .array(z.unknown(), whenEmpty ?? 'Send a list.')
    .min(whenEmpty ? 1 : 0, { error: whenEmpty, abort: true })
    .max(limit, { error: `Use at most ${formatCount(limit)}.`, abort: true })
    .pipe(z.array(item));

const isBlank = (value) => value === null || (typeof value === 'string' && value.trim() === '');

/** An optional search field, which a blank value leaves out. */
export const filter = (field) =>
  z.preprocess((value) => (isBlank(value) ? undefined : value), field.optional()).optional();

/** As `filter`, for a number that a query string carries as text. */
export const numberFilter = (field) =>
  filter(z.preprocess((value) => (typeof value === 'string' ? Number(value) : value), field));

export const typedWords = filter(line(TEXT_LIMITS.search));

export const latitude = number(-90, 90, 'Enter a latitude between -90 and 90.');
export const longitude = number(-180, 180, 'Enter a longitude between -180 and 180.');

export function requireBothCoordinates({ lat, lng }, issues) {
  if (typeof lat === typeof lng) return;
  const missing = typeof lat === 'number' || lng === undefined ? 'lng' : 'lat';
  refuse(issues, [missing], 'Give both the latitude and the longitude, or neither.');
}

/** Reports a fault from within `superRefine`. */
export function refuse(issues, path, message) {
  issues.addIssue({ code: 'custom', path, message });
}

export const practiceArea = z.enum(PRACTICE_AREAS, 'Choose a practice area from the list.');

export const distinct = (values) => [...new Set(values)];

export const practiceAreas = (whenEmpty) =>
  list(practiceArea, PRACTICE_AREAS.length, whenEmpty).transform(distinct);

/** Which version of a thing the caller has read. */
export const revision = serialNumber('Reload and try again.').optional();

export const reasonSchema = z.object({ reason: paragraphs(TEXT_LIMITS.reason, 'Give a reason.') });

export const optionalReasonSchema = z.object({ reason: clearable(paragraphs(TEXT_LIMITS.reason)) });

export const PAGE_MESSAGE = 'This page is no longer available. Reload the list.';

export const pageSchema = z.object({
  page: filter(z.string(PAGE_MESSAGE).max(1000, PAGE_MESSAGE)),
});

export const suggestionSchema = z.object({ q: filter(line(TEXT_LIMITS.city)) });
