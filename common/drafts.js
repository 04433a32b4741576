import { DRAFT_TYPES } from './draftTypes.js';

export const fieldsOf = (type) => [...DRAFT_TYPES[type].parties, ...DRAFT_TYPES[type].facts];

const blankFor = ({ label }) => `[${label.toUpperCase()}]`;

const factLine = (field, facts) => `${field.label}: ${facts[field.name] || blankFor(field)}`;

// A source's number, "[sic]" and a changed letter in a quotation are not blanks.
const BLANK = /\[(?:\p{Lu}|insert )[^[\]\n]{2,120}\]/gu;

export const findBlanks = (text) =>
  Array.from(text.matchAll(BLANK), ({ 0: blank, index }) => ({
    start: index,
    end: index + blank.length,
  }));

/** The form's answers in words, as both the lawyer and the model read them. */
export const draftRequest = ({ type, facts }) =>
  [DRAFT_TYPES[type].label, ...fieldsOf(type).map((field) => factLine(field, facts))].join('\n');

export function draftTitle({ type, facts }) {
  const { label, parties } = DRAFT_TYPES[type];
  return [label, facts[parties[0].name]].filter(Boolean).join(': ');
}

/** Adds any blank that the model left out, so that a missing fact is never passed over. */
export function withEveryBlank(text, { type, facts }) {
  const inCapitals = text.toUpperCase();
  const lines = fieldsOf(type)
    .filter((field) => !facts[field.name] && !inCapitals.includes(blankFor(field)))
    .map((field) => factLine(field, facts));
  return lines.length > 0 ? [text, '', 'Still to be supplied', ...lines].join('\n') : text;
}
