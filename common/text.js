export const countCharacters = (text) => Array.from(text).length;

export const formatCount = (count) => count.toLocaleString('en-US');

export const pluralise = (count, singular, plural = `${singular}s`) =>
  `${formatCount(count)} ${count === 1 ? singular : plural}`;

// PostgreSQL refuses NUL, and direction overrides let one name pose as another.
const UNPRINTABLE = /[^\P{Cc}\n\t]|[\p{Cs}\u200b\u202a-\u202e\u2066-\u2069\ufeff]/gu;

export const tidyParagraphs = (text) =>
  text
    .replace(/\r\n?|[\v\f]/g, '\n')
    .replace(UNPRINTABLE, '')
    .trim();

export const tidyLine = (text) => tidyParagraphs(text).replace(/\s+/g, ' ').normalize('NFC');

/** Only the letters and digits, in lower case, for comparing. */
export const squash = (text) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

export const wordsOf = (text) => text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** Only the digits, with full-width and raised ones made plain. */
export const digitsOf = (text) => text.normalize('NFKC').replace(/\D/g, '');
