import { countTerms, readPostings } from '../../queries/library/librarySearch.js';
import { terms } from '../../utils/terms.js';
import { citationKey } from '../citations/citationKey.js';
import { findCitations } from '../citations/findCitations.js';
import { decodePostings, ENTRY_BYTES } from './postings.js';

// What one search may read from the index, however large the library is.
const MAX_POSTINGS = 500_000;
const MAX_LISTS = 64;

const QUOTED_WEIGHT = 1.4;

// A small library says little about which words are rare, so it is counted as part of a larger.
const UNSEEN_PASSAGES = 1000;

const VERSUS = /(?<=(\S{1,40}) )(?:vs?\.?|versus) (?=(\S{1,40}))/gi;
const ONE_PARTY = /^(?:in re|ex parte) /i;

/** The terms by which a title is looked up. */
export const nameTerms = (text) => [
  ...new Set(terms(text).filter((term) => !/^(?:[a-z]|vs|versus)$/.test(term))),
];

/** A term counts for more when it is rare, and when passages that use it tend to repeat it. */
function weigh({ passages, uses, allPassages }) {
  const all = allPassages + UNSEEN_PASSAGES;
  const repetition = Math.min(3, (uses + 6) / (passages + 5));
  return { weight: Math.log(all / (passages + 0.5)) * repetition, rate: (uses + 1) / all };
}

/** The postings of the weightiest terms that fit in the budget. */
async function readLists(db, words) {
  const chosen = new Map();
  let postings = 0;
  for (const word of words.toSorted((a, b) => b.weight - a.weight)) {
    const fits = chosen.size === 0 || postings + word.passages <= MAX_POSTINGS;
    if (word.passages === 0 || !fits || chosen.size === MAX_LISTS) continue;
    chosen.set(word.term, word);
    postings += word.passages;
  }
  const rows = await readPostings(db, [...chosen.keys()], MAX_POSTINGS * ENTRY_BYTES);
  return rows.map(({ term, entries }) => ({ ...chosen.get(term), ...decodePostings(entries) }));
}

/** What a text asks for: its weighted terms with their postings, and what it cites or names. */
export async function readQuery(db, text) {
  const sequence = terms(text);
  const quoted = new Set(terms(text.match(/["“][^"“”]+["”]/g)?.join(' ') ?? ''));
  const words = (await countTerms(db, [...new Set(sequence)])).map((word) => {
    const { weight, rate } = weigh(word);
    const isQuoted = quoted.has(word.term);
    return { ...word, rate, isQuoted, weight: weight * (isQuoted ? QUOTED_WEIGHT : 1) };
  });
  const citations = findCitations(text);
  const versus = [...text.matchAll(VERSUS)];
  return {
    sequence,
    weights: new Map(words.map(({ term, weight }) => [term, weight])),
    lists: await readLists(db, words),
    keys: [...citations.map(({ key }) => key), citationKey(text)],
    isOneCitation: citations.length === 1 && !/\p{L}{3}/u.test(text.replace(citations[0].text, '')),
    namesCase: versus.length > 0 || ONE_PARTY.test(text),
    nameTerms: nameTerms(text),
    parties: versus
      .map(([, first, second]) => nameTerms(`${first} ${second}`))
      .filter((pair) => pair.length > 0),
  };
}
