import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runInNewContext } from 'node:vm';
import { headingsOf, withoutMarkdown } from '../../backend/services/assistant/markdown.js';
import { clipToTokens, estimateTokens } from '../../backend/services/assistant/tokens.js';
import { citationKey } from '../../backend/services/citations/citationKey.js';
import { findCitations } from '../../backend/services/citations/findCitations.js';
import { findQuotations } from '../../backend/services/citations/findQuotations.js';
import { matchQuotation } from '../../backend/services/citations/matchQuotation.js';
import { indexText } from '../../backend/services/citations/wordIndex.js';
import { likeness } from '../../backend/services/conflicts/likeness.js';
import { readName } from '../../backend/services/conflicts/partyNames.js';
import { splitPassages } from '../../backend/services/documents/clauses.js';
import { findPassages } from '../../backend/services/documents/passageSearch.js';
import { mendWords } from '../../backend/services/documents/reading/words.js';
import { layOut } from '../../backend/services/documents/writing/layout.js';
import { cutPassages } from '../../backend/services/library/passages.js';
import { suggestAreas } from '../../backend/services/practiceAreas/suggestionService.js';
import { prefixQuery } from '../../backend/utils/searchWords.js';
import { fileNameFor, MAX_DOCUMENT_CHARACTERS } from '../../common/documents.js';
import { findBlanks } from '../../common/drafts.js';
import { TEXT_LIMITS } from '../../common/limits.js';
import { parseAmount } from '../../common/money.js';
import { MINUTE, MINUTES_PER_DAY } from '../../common/time.js';
import { parseClockTime } from '../../src/utils/clockTime.js';
import { parseCoordinates } from '../../src/utils/coordinates.js';
import { jumble, PIECES, sample } from '../support/badInput.js';

const lieWithin = (spans, text) =>
  spans.every(({ start, end }) => start >= 0 && start < end && end <= text.length);

const TYPED = TEXT_LIMITS.search;
const LONG = MAX_DOCUMENT_CHARACTERS;

/** `[parser, what holds of its result for any text, the length of a long text]` */
const PARSERS = {
  amounts: [(text) => parseAmount(text, 'USD'), ({ cents, error }) => error || cents >= 0, TYPED],
  'clock times': [
    parseClockTime,
    (time) => !(time < 0 || time > MINUTES_PER_DAY || time % 1),
    TYPED,
  ],
  coordinates: [parseCoordinates, (place) => !Object.values(place ?? {}).some(Number.isNaN), TYPED],
  'search words': [prefixQuery, (query) => /^[a-z\d &|():*]*$/.test(query), TYPED],
  problems: [suggestAreas, (areas) => areas.length <= 3, TYPED],
  'party names': [
    (text) => likeness(readName(`Reyes ${text}`), readName(`Reyes ${text}`)),
    (found) => found === 'same',
    TEXT_LIMITS.partyName,
  ],
  'file names': [(text) => fileNameFor(text, 'pdf'), (name) => /^[^/\\]*\.pdf$/.test(name), TYPED],
  'citation keys': [citationKey, (key) => !key.includes('\0'), TYPED],
  citations: [findCitations, lieWithin, LONG],
  quotations: [(text) => findQuotations(text), lieWithin, LONG],
  'quoted words': [
    (text) => [matchQuotation(indexText(text), `${text.slice(0, TYPED)} z`, '')].filter(Boolean),
    lieWithin,
    LONG,
  ],
  clauses: [splitPassages, lieWithin, LONG],
  'questions on a document': [(text) => findPassages(text, text.slice(0, TYPED)), lieWithin, LONG],
  'library passages': [
    (text) => cutPassages(text, ''),
    (passages, whole) => passages.every(({ start, text }) => whole.startsWith(text, start)),
    LONG,
  ],
  'extracted words': [mendWords, ({ text }) => !text.includes('ﬁ'), LONG],
  'draft layout': [
    layOut,
    (lines, text) => lines.length === text.split('\n').filter((line) => line.trim()).length,
    LONG,
  ],
  blanks: [findBlanks, lieWithin, LONG],
  Markdown: [withoutMarkdown, (plain) => !plain.includes('\n\n\n'), LONG],
  headings: [headingsOf, (lines) => !lines.join().includes('\n'), LONG],
  tokens: [(text) => clipToTokens(text, 10), (start) => estimateTokens(start) <= 10, LONG],
};

for (const [name, [parser, holds, length]] of Object.entries(PARSERS)) {
  test(`any text can be read for ${name}`, () => {
    const texts = [
      ...sample(jumble, 300),
      ...PIECES.map((each) => each.repeat(length / each.length)),
    ];
    const findFault = () => texts.find((text) => !holds(parser(text), text));
    // Only this can stop a pattern that backtracks without end.
    assert.equal(runInNewContext('findFault()', { findFault }, { timeout: 3 * MINUTE }), undefined);
  });
}
