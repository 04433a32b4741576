import { runsFrom, tellingWords } from './partyNames.js';

// A missed conflict costs far more than a needless look, so doubt counts as a match.

/** Equal, or apart by one letter that is added, dropped, changed or swapped with the next. */
function isWithinASlip(a, b) {
  if (Math.abs(a.length - b.length) > 1) return false;
  const shorter = Math.min(a.length, b.length);
  let head = 0;
  while (head < shorter && a[head] === b[head]) head += 1;
  let tail = 0;
  while (head + tail < shorter && a[a.length - 1 - tail] === b[b.length - 1 - tail]) tail += 1;
  const differing = Math.max(a.length, b.length) - head - tail;
  if (differing !== 2) return differing < 2;
  return a.length === b.length && a[head] === b[head + 1] && a[head + 1] === b[head];
}

const isSlipOf = (letters) => (a, b) =>
  Math.max(a.length, b.length) >= letters && isWithinASlip(a, b);

// Two letters may be initials that lack their full stops.
const isShortFor = (short, word) => word.startsWith(short.length > 2 ? short : short[0]);

/** How two words can be one, surest first. Only a `firm` pair is evidence by itself. */
const PAIRINGS = [
  { isFirm: true, fits: (a, b) => a === b && a.length > 1 },
  { isFirm: true, fits: isSlipOf(4) },
  { isFirm: false, fits: isSlipOf(2) },
  { isFirm: false, fits: (a, b) => isShortFor(a, b) || isShortFor(b, a) },
];

/** Pairs words off in any order, each at most once. */
function pairWords(ours, theirs) {
  const free = [...theirs];
  const pairs = [];
  let unpaired = ours;
  for (const pairing of PAIRINGS) {
    unpaired = unpaired.filter((word) => {
      const at = free.findIndex((other) => pairing.fits(word, other));
      if (at < 0) return true;
      free.splice(at, 1);
      pairs.push(pairing);
      return false;
    });
  }
  const firmPairs = pairs.filter(({ isFirm }) => isFirm).length;
  return {
    firmPairs,
    oneHoldsTheOther: firmPairs > 0 && (unpaired.length === 0 || free.length === 0),
  };
}

/** Runs words together where the other name does: "Mary Ann" beside "Maryann". */
function spacedLike(others, words) {
  const spaced = [];
  for (let at = 0; at < words.length; at += 1) {
    const runs = runsFrom(words, at);
    const found = runs.findLastIndex((run) => others.includes(run));
    spaced.push(runs[found] ?? words[at]);
    at += found + 1;
  }
  return spaced;
}

const inAnyOrder = (words) => words.toSorted().join(' ');

/** Whether two names from `readName` are the `same`, `similar`, or neither (null). */
export function likeness(a, b) {
  // Nearly every pair ends here.
  if (!a.spellings.some((ours) => b.spellings.some((theirs) => isWithinASlip(ours, theirs))))
    return null;

  const [lettersOfA, lettersOfB] = [a.words.join(''), b.words.join('')];
  const spaced = [spacedLike(b.words, a.words), spacedLike(a.words, b.words)];
  if (lettersOfA === lettersOfB || inAnyOrder(spaced[0]) === inAnyOrder(spaced[1])) return 'same';
  if (a.acronym === lettersOfB || b.acronym === lettersOfA) return 'similar';

  if (pairWords(...spaced).oneHoldsTheOther) return 'similar';
  const telling = pairWords(...spaced.map(tellingWords));
  return telling.oneHoldsTheOther || telling.firmPairs > 1 ? 'similar' : null;
}
