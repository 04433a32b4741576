import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { AREAS, CUES, PHRASES } from '../../backend/services/practiceAreas/lexicon.js';
import { findPatterns } from '../../backend/services/practiceAreas/phrases.js';
import { intendedWords } from '../../backend/services/practiceAreas/spelling.js';
import { suggestAreas } from '../../backend/services/practiceAreas/suggestionService.js';
import { PRACTICE_AREAS } from '../../common/practiceAreas.js';

const best = (text) => suggestAreas(text)[0];

describe('suggesting practice areas', () => {
  for (const [text, area] of [
    ['my landlord kept my deposit', 'Landlord and Tenant'],
    ['MY EX WON’T LET ME SEE MY KIDS', 'Family'],
    ['my fiancé needs a visa', 'Immigration'],

    ['my lanlord is awful', 'Landlord and Tenant'],
    ['My Tennent Is Awful', 'Landlord and Tenant'],
    ['cusotdy', 'Family'],
    ['how much alamoney', 'Family'],
    ['bankrupsy', 'Bankruptcy'],
    ['immig', 'Immigration'],

    ['I got hurt', 'Personal Injury'],
    ['I got hurt at work', 'Workers Compensation'],
    ['I got hurt on a barge', 'Maritime'],
    ['he is in police custody', 'Criminal Defense'],
    ['I need a will', 'Estate Planning'],
    ['I am on probation', 'Criminal Defense'],
    ['I was fired', 'Employment'],
    ['a fire in my apartment', 'Landlord and Tenant'],

    ['what will they do', undefined],
    ['I would like several', undefined],
    ['it is thier turn', undefined],
    ['we are in Spain', undefined],
    ['Bill Waters', undefined],
    ['Mary Carter', undefined],
    ['spanish speaking lawyer', undefined],
    ['Ana Núñez', undefined],
  ]) {
    test(`"${text}" suggests ${area ?? 'nothing'}`, () => assert.equal(best(text), area));
  }

  test('the name of each area suggests it', () => {
    assert.deepEqual(PRACTICE_AREAS.map(best), PRACTICE_AREAS);
  });

  test('a story that keeps mentioning relatives is still about its problem', () => {
    const ramble = 'My mom told me that it would all be over by spring, but it was not. '.repeat(
      70,
    );
    const story = `${ramble} Now the landlord has sent an eviction notice over the rent.`;
    assert.equal(best(story), 'Landlord and Tenant');
  });

  test('any text gives at most three different areas', () => {
    const word = fc.oneof(fc.constantFrom(...PHRASES.keys()), fc.string({ unit: 'binary' }));
    const check = (words) => {
      const areas = suggestAreas(words.join(' '));
      assert.ok(areas.length <= 3);
      assert.equal(PRACTICE_AREAS.filter((area) => areas.includes(area)).length, areas.length);
    };
    fc.assert(fc.property(fc.array(word), check), { seed: 1 });
  });

  test('the lexicon is well formed, and each of its phrases can be typed', () => {
    for (const { name, prior, related } of AREAS) {
      assert.ok(prior > 0 && related.every((area) => PRACTICE_AREAS.includes(area)), name);
    }
    for (const { pattern, weight } of CUES) assert.ok(Number.isInteger(weight), pattern);
    for (const [pattern, phrases] of PHRASES) {
      for (const text of phrases.map((phrase) => phrase.join(' ').replaceAll('=', ''))) {
        assert.ok(findPatterns(intendedWords(text)).has(pattern), text);
      }
    }
  });
});
