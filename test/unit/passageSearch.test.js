import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { splitPassages } from '../../backend/services/documents/clauses.js';
import { findPassages } from '../../backend/services/documents/passageSearch.js';
import { SUPPLY_AGREEMENT } from '../support/documentFiles.js';

for (const [question, words] of [
  ['Which law governs?', 'State of Oregon'],
  ['Is it evergreen?', 'extends automatically'],
  ['How long does it last?', 'three years'],
  ['Do we have audit rights?', 'may examine'],
  ['Is there a late fee?', 'Overdue sums'],
  ['force majeure', 'act of God'],
  [
    'Consider the Supply Agreement between Núñez Timber and Birch Homes; can we assign it?',
    'may transfer',
  ],
  ['nunez', 'Núñez'],
  ['What if there is a flood?', 'caused by flood'],
]) {
  test(`"${question}" first finds "${words}"`, () => {
    assert.match(findPassages(SUPPLY_AGREEMENT, question)[0].text, new RegExp(words));
  });
}

test('an item of a list comes with the words that introduce it', () => {
  const [item, lead] = findPassages(SUPPLY_AGREEMENT, 'independent development');
  assert.equal(item.text, '(b) was developed independently by the recipient.');
  assert.match(lead.text, /do not apply to information that:$/);
});

test('a question about nothing in the document finds nothing', () => {
  for (const question of ['zebra', 'Any insurance?', '"', '\\', 'the'])
    assert.deepEqual(findPassages(SUPPLY_AGREEMENT, question), []);
});

test('passages hold every printed character once, in order, and none is over 2,000 long', () => {
  const pieces = [
    ' ',
    '\n',
    '\n\n',
    '. ',
    '; ',
    ':',
    '7.2 ',
    '(a) ',
    'TERM',
    'Rent is due',
    '。',
    '😀'.repeat(700),
    'and so '.repeat(150),
  ];
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...pieces), maxLength: 40, size: 'max' }),
      (text) => {
        const parts = splitPassages(text).map(({ start, end }) => text.slice(start, end));
        assert.equal(parts.join('').replace(/\s/g, ''), text.replace(/\s/g, ''));
        assert.ok(parts.every((part) => part.length <= 2000 && part.isWellFormed()));
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
