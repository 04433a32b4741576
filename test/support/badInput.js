import fc from 'fast-check';
import { writeCursor } from '../../backend/utils/paging.js';

const EFFORT = Number(process.env.FUZZ ?? 1);

/** The same `count` values on every run. `FUZZ=20` gives twenty times as many, and other ones. */
export const sample = (arbitrary, count, seed = 0) =>
  fc.sample(arbitrary, { seed: seed * 1000 + EFFORT, numRuns: count * EFFORT, unbiased: true });

const nested = (depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));

const IDS = ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'];

const INSTANTS = [
  '0000-01-01T00:00:00Z',
  '1000-01-01T00:00:00+14:00',
  '8999-12-31T23:59:59.999999999Z',
  '2027-02-10T10:00:00+23:59',
  `2027-02-10T10:00:00.${'1'.repeat(200)}Z`,
  '2027-02-30T10:00:00Z',
];

const NUMBERS = [0, -1, 1.5, 5e-324, 40_000, 2 ** 31 - 1, 2 ** 31, -(2 ** 31), 2 ** 53 - 1, 1e308];

// prettier-ignore
const TEXTS = [
  '', ' ', '\0', 'a\0b', '\ud800', 'a\udfffb', '\u202e', '\u0301', '😀', 'ß', '-', ',', '%', '_', '\\', '"',
  "'; --", '(', 'a & !b:*', '$&', '$1', '<b>', '\r\nBcc: x', '__proto__', 'constructor', 'NaN',
  'Infinity', '1e999', '0000', '0000-01-01', '2027-02-30', 'ﷺ'.repeat(40), '語'.repeat(80),
  'x'.repeat(4999), 'a '.repeat(2400), 'a-'.repeat(2400), 'x'.repeat(150_000),
];

const SHAPES = [null, true, [], {}, [null], ['a', 'b'], { toString: 1 }, { length: 1e9 }];

const oneOf = (values) => fc.constantFrom(...values);

export const oddText = fc.oneof(
  { weight: 4, arbitrary: oneOf([...TEXTS, ...IDS]) },
  fc.string({ unit: 'binary' }),
);

const oddValue = fc.oneof(
  oddText,
  oneOf([...NUMBERS, ...INSTANTS]),
  oneOf([...SHAPES, undefined, nested(500), Array(20_000).fill('a')]),
  fc.jsonValue(),
);

/** A value of the right kind gets past the first check, and so reaches further. */
function oddValueLike(value) {
  if (typeof value === 'number') return oneOf(NUMBERS);
  return /^\d{4}-\d\d-\d\dT/.test(value) ? oneOf(INSTANTS) : oddText;
}

const number = oneOf(NUMBERS);
const id = oneOf(IDS);

/** Sort keys of each shape that a list uses, with values that no list gave. */
export const forgedPages = (seed) =>
  [
    fc.tuple(oneOf(INSTANTS), id),
    fc.tuple(fc.oneof(number, oneOf(['1000-01-01', '0000-01-01'])), id),
    fc.array(number, { minLength: 1, maxLength: 2 }),
    fc.tuple(fc.boolean(), number, number),
    fc.record({ isNearSpelling: fc.boolean(), group: number, sortKey: number, id }),
    fc.oneof(number, fc.jsonValue()),
  ].flatMap((sortKey) => sample(sortKey.map(writeCursor), 1, seed));

/** Each `[path, value]` in an input, at every depth. */
export const fieldsIn = (input, path = []) =>
  Object.entries(typeof input === 'object' ? input : {}).flatMap(([key, value]) => [
    [[...path, key], value],
    ...fieldsIn(value, [...path, key]),
  ]);

const replaced = (input, [key, ...rest], value) =>
  Object.assign(structuredClone(input), {
    [key]: rest.length > 0 ? replaced(input[key], rest, value) : value,
  });

/** The input with one field wrong or missing. */
export const spoiled = (input, [path, value]) =>
  fc.oneof(oddValue, oddValueLike(value)).map((odd) => replaced(input, path, odd));

// prettier-ignore
const UNASKED = ['id', 'userId', 'authorId', 'status', 'createdAt', 'deletedAt', '__proto__', 'constructor', 'a"b'];

/** The input with a field too many, or something else in its place. */
export const misshapen = (input) =>
  fc.oneof(
    fc.tuple(oneOf(UNASKED), oddValue).map(([key, value]) => ({ ...input, [key]: value })),
    oneOf(SHAPES),
  );

export const brokenJson = oneOf([
  '{"a":',
  '1e999',
  '['.repeat(400_000) + ']'.repeat(400_000),
  ...['q', 'from', 'text', 'rules'].map((key) => `{"${key}":${'['.repeat(2e4)}${']'.repeat(2e4)}}`),
  Buffer.from('7b2261223a22ff227d', 'hex'),
]).map((body) => new Blob([body], { type: 'application/json' }));

export const oddHeaders = oneOf([
  ...['', 'Bearer', 'Bearer a b', 'Basic YTpi'].map((value) => ({ Authorization: value })),
  ...[
    'text/plain',
    ';;',
    'application/json; charset=utf-16',
    'application/json; charset=x',
    'multipart/form-data',
  ].map((value) => ({ 'Content-Type': value })),
  ...['gzip', 'br', 'x'].map((value) => ({ 'Content-Encoding': value })),
  ...['ÿ', 'k'.repeat(5000)].map((value) => ({ 'Idempotency-Key': value })),
  ...['nonsense', ',', '::1%x'].map((value) => ({ 'X-Forwarded-For': value })),
  { Range: 'bytes=9-1', Accept: ';q=', 'If-None-Match': '*', Origin: 'null' },
]);

const part = (disposition, content) => [
  `--b\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`,
  content,
  '\r\n',
];

/** Multipart bodies that are cut short, or that hold the wrong parts. */
export function brokenForms(file) {
  const whole = part('name="file"; filename="a"', file);
  const ended = (...parts) => [...parts.flat(), '--b--'];
  return [
    [],
    whole,
    ['--b\r\nContent-Disp'],
    ended(),
    ended(whole, whole),
    ended(part('name="file"', 'words')),
    ended(part('name="file"; filename="a"', '')),
    ended(part('name=""; filename="a"', file)),
    ended(part('name="a[99999999999][__proto__]"', 'x'), whole),
    ended(...Array(500).fill(part('name="a"', 'x')), whole),
    ...[
      '="../../a"',
      '=" "',
      `="${'a'.repeat(20_000)}"`,
      "*=utf-8''%00%0d%0a%ed%a0%80",
      "*=x''a",
    ].map((name) => ended(part(`name="file"; filename${name}`, file))),
  ].map((parts) => new Blob(parts, { type: 'multipart/form-data; boundary=b' }));
}

/** The file cut short, or with some bytes changed. */
export function damaged(file) {
  const place = fc.nat(file.length - 1);
  return fc.oneof(
    place.map((end) => file.subarray(0, end)),
    fc
      .array(fc.tuple(place, fc.nat(255)), { minLength: 1 })
      .map((changes) => Object.assign(Buffer.from(file), Object.fromEntries(changes))),
  );
}

// prettier-ignore
export const PIECES = [
  ' ', '\n', '\n\n', '\t', '\0', '\ud800', '\u0301', '😀', 'ﬁ', 'İ', 'a', 'A', 'a ', 'Aa ', 'A. ', 'A.', '1', '0', '1 ',
  '1.', '1,', '1, ', ',000', '.', '. ', ',', ':', ';', '-', 'a-\n', '$', '°', 'N', 'pm', '"', "'", '“', '”', '‘', '"a" ',
  '(', ')', '(a)', '(a) ', '[', ']', '[A', '*', '**a', '_', '`', '|', '#', '> ', '\\', '…', '§', '§§ 1, ', ' v. ', 'In re ',
  'Id. ', 'supra', ' at ', 'not ', '347 U.S. 483', '1 U.S. 1, ', '42 U.S.C. § 1983', ' (1954)', 'section 1 ',
  'deposit ', 'constructor', '__proto__',
];

/** Text made of the marks and words that our parsers look for. */
export const jumble = fc
  .array(fc.constantFrom(...PIECES), { maxLength: 40, size: 'max' })
  .chain((pieces) => fc.constantFrom(pieces.join(''), pieces.slice(0, 3).join('')));
