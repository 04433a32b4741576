import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { cutPassages } from '../../backend/services/library/passages.js';
import {
  decodePostings,
  encodePostings,
  rankPassages,
} from '../../backend/services/library/postings.js';
import { terms } from '../../backend/utils/terms.js';
import { textBlocks } from '../../src/utils/textBlocks.js';

const PIECES = [
  'word ',
  'It ended. ',
  '\n\n',
  '\r\n',
  '😀'.repeat(400),
  'x'.repeat(701),
  ' '.repeat(900),
  'See 610 U.S. 118. ',
];
const texts = fc
  .array(fc.constantFrom(...PIECES), { maxLength: 40, size: 'max' })
  .map((parts) => parts.join(''));
const visible = (text) => text.replace(/\s/g, '');

function assertCovers(text, pieces) {
  assert.equal(visible(pieces.join('')), visible(text));
  for (const piece of pieces) assert.ok(piece.isWellFormed() && [...piece].length <= 1500);
}

test('passages and reader blocks lose no text and split no character', () => {
  const property = fc.property(texts, (text) => {
    const passages = cutPassages(text);
    for (const passage of passages) assert.ok(text.startsWith(passage.text, passage.start));
    assertCovers(
      text,
      passages.map((passage) => passage.text),
    );
    assertCovers(
      text,
      textBlocks(text).map(({ start, end }) => text.slice(start, end)),
    );
  });
  fc.assert(property, { seed: 7 });
});

test('a short citation is credited to its case, and a text does not cite itself', () => {
  const [{ mentions }] = cutPassages(
    'Rent is owed. Pell v. Ash, 610 U.S. 118; Orr v. Lake, 611 U.S. 5. So is interest. 610 U.S., at 120. See 612 U.S. 1.',
    '612 us 1',
  );
  assert.deepEqual(
    mentions.map(({ key, order }) => [key, order]),
    [
      ['610 us 118', 1],
      ['611 us 5', 2],
      ['610 us 118', 1],
    ],
  );
});

test('passages are ranked alike however far apart their ids are', () => {
  const list = (weight, ids, counts) => ({
    weight,
    ...decodePostings(encodePostings({ ids, counts })),
  });
  const lists = [list(1, [1, 65_537, 2e9], [1, 3, 1]), list(2, [70_000, 2e9], [1, 1])];
  assert.deepEqual([...rankPassages(lists)], [2e9, 70_000, 65_537, 1]);
  assert.deepEqual([...rankPassages(lists, 2, 69_998)], [65_537]);
});

test('terms ignore case, accents, endings, ligatures and apostrophes', () => {
  assert.deepEqual(
    terms('The NÚÑEZ’s conﬁdential searches, O’Neil'),
    terms('nunez confidential search oneil'),
  );
});
