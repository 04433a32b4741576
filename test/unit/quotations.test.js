import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findQuotations } from '../../backend/services/citations/findQuotations.js';
import { matchQuotation } from '../../backend/services/citations/matchQuotation.js';
import { indexText } from '../../backend/services/citations/wordIndex.js';

describe('finding quotations', () => {
  const CASES = [
    ['He said "one" and “two”.', 'one', 'two'],
    ['“It is ‘plain’ and “clear” to us.”', 'It is ‘plain’ and “clear” to us.'],
    ['"It is "plain" to us."', 'It is "plain" to us.'],
    ['" \'Spaced out.\' " Id.', " 'Spaced out.' "],
    ['The tenants’ lease isn’t ‘the owners’ only remedy’ here.', 'the owners’ only remedy'],
    ['A 5" pipe was "unsafe".', 'unsafe'],
    ['**"Bold"** and *"slanted"*', 'Bold', 'slanted'],
    ['"First.\n\n"Second."', 'First.\n\n"Second.'],
    ['"It broke off —" he said, "twice."', 'It broke off —', 'twice.'],
    ['It said:\n\n> One line\n> and more.\n\nAfter.', 'One line\n> and more.'],
    ['It said:\n\n    Set in\n    from the margin.\n\nAfter.', 'Set in\n    from the margin.'],
    ['Three points:\n\nThe first is ours.'],
  ];
  for (const [text, ...expected] of CASES) {
    test(JSON.stringify(text), () => {
      assert.deepEqual(
        findQuotations(text).map((found) => found.text),
        expected,
      );
    });
  }
});

describe('matching quotations', () => {
  const source = indexText(`The landlord shall not keep a well-earned deposit,[3] however small, for
    more than 30 days. No tenant waives that right by silence. The "ofﬁcial" notice is lawful if it
    is typical. That is not all. Interest runs at 1.5 percent, and "[t]he rate . . . is fixed." It is the District Court's, and can't change.`);
  const TRUE = [
    'The landlord shall not keep a well-earned deposit, however small',
    'the land-\nlord shall not keep a well earned deposit.',
    '[t]he landlord shall not keep a . . . deposit',
    'The landlord shall not keep [the money] … for more than 30 days',
    'The landlord shall not keep a well-earned deposit * * * for more than 30 days',
    'No tenant waive[d] that right',
    'No tenant waive[] that [sic] right',
    'The ‘official’ notice is lawful',
    'it is typical. . . . Interest runs at 1.5 percent',
    '[T]he rate ... is fixed',
    'It is the District Court',
    'waiv[e]',
    'No tenant waives that right (emphasis added).',
    'No tenant waives\n\n- 12 -\n\nthat right',
  ];
  const ALTERED = [
    'The landlord shall keep a well-earned deposit',
    'The landlord may not keep a well-earned deposit',
    'for more than 60 days',
    'for more than 3',
    'Interest runs at 15 percent',
    'tenant waives that right by silence',
    '[A] tenant waives that right',
    'The landlord shall . . . keep a well-earned deposit',
    'The landlord shall [] keep a well-earned deposit',
    'The landlord shall [always] keep a well-earned deposit',
    'The landlord shall . . .',
    'notice is [not] lawful',
    'notice is [un]lawful if it is typical',
    'notice is [unlawful] if it is typical',
    'notice is[n’t] lawful',
    'notice is lawful if it is atypical',
    'for more than [60] days',
    'for more than [sixty] days',
    'The landlord [may] not keep',
    'Interest runs . . . for more than 30 days',
    'No tenant waives that right . . . by consent',
    '[Every word is ours]',
    'the District Court’s, and can',
    'notice is [seldom] lawful',
    'The "official" notice is . . . fixed',
  ];
  for (const quotation of [...TRUE, ...ALTERED]) {
    test(`${JSON.stringify(quotation)} is ${TRUE.includes(quotation) ? 'true' : 'altered'}`, () => {
      assert.equal(matchQuotation(source, quotation) !== null, TRUE.includes(quotation));
    });
  }

  test('the writer may supply the negation that a quotation begins after', () => {
    const { start, end } = matchQuotation(source, 'waives that right', 'A tenant never ');
    assert.equal(source.text.slice(start, end), 'waives that right');
  });
});

test('brackets cannot lend one sentence’s "no" to the next', () => {
  const source = indexText('Here is no offence to the people. Here is a trial with fair notice.');
  assert.equal(matchQuotation(source, 'Here is [not] a trial with fair notice.'), null);
  assert.ok(
    matchQuotation(source, 'no offence to the people. [This] is a trial with fair notice.'),
  );
});
