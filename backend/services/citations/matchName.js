import { US_JURISDICTIONS } from '../../../common/jurisdictions.js';
import { nameWords } from './nameWords.js';
import { squash, wordSet } from './scanning.js';

const VERSUS = /\s(?:vs?\.?|versus|VS\.?)\s/;
const PROCEDURAL = /^\s*(?:in\s+re|ex\s+parte|(?:in\s+the\s+)?matter\s+of)\b/i;
const RELATOR = /\bex\s+rel\b\.?/i;
const GOVERNMENTS = new Set([...US_JURISDICTIONS, 'United States'].map(squash));
const NOT_GIVEN_NAMES = wordSet('north south east west new first national american general united');
const MUNICIPAL = wordSet('city town village county borough state');

const joined = (words) => words.map(({ letters }) => letters).join('');

/** "Mfg." shortens "Manufacturing": the same first letter, then some of the rest in order. */
function shortens(short, { letters }) {
  if (!short.isShortened || short.letters[0] !== letters[0]) return false;
  const stem = short.letters.length > 3 ? short.letters.replace(/s$/, '') : short.letters;
  let at = 0;
  return [...stem].every((letter) => (at = letters.indexOf(letter, at) + 1) > 0);
}

const isSameWord = (a, b) => a.letters === b.letters || shortens(a, b) || shortens(b, a);

/** The words of either name that the other has too, in full, shortened or within an acronym. */
function sharedWords(ours, theirs) {
  const shared = new Set();
  for (const isPair of [(a, b) => a.letters === b.letters, isSameWord]) {
    for (const word of ours.filter((each) => !shared.has(each))) {
      const twin = theirs.find((other) => !shared.has(other) && isPair(word, other));
      if (twin) shared.add(word).add(twin);
    }
  }
  for (const [words, others] of [
    [ours, theirs],
    [theirs, ours],
  ]) {
    const initials = others.map(({ letters }) => letters[0]).join('');
    for (const word of words.filter(({ isAcronym }) => isAcronym)) {
      const at = initials.indexOf(word.letters);
      if (at < 0) continue;
      for (const each of [word, ...others.slice(at, at + word.letters.length)]) shared.add(each);
    }
  }
  return shared;
}

/** One name may leave out words of the other, but may not put different words in their place. */
function isSameParty(typed, listed, mustShareFirstWord) {
  if (typed.length === 0 || listed.length === 0) return false;
  if (joined(typed) === joined(listed)) return true;

  const shared = sharedWords(typed, listed);
  const isExtra = (word) => !shared.has(word) && !MUNICIPAL.has(word.letters);
  const [added, dropped] = [typed.filter(isExtra), listed.filter(isExtra)];
  const sharesAWord = (words) =>
    words.some((word) => shared.has(word) && word.letters[1] && !MUNICIPAL.has(word.letters));
  if (added.length + dropped.length === 0) return shared.size > 2 || sharesAWord(typed);

  if (added.length > 0 && dropped.length > 0) return false;
  if (!sharesAWord(typed) || !sharesAWord(listed)) return false;
  // New York is not the New York Times, nor Virginia West Virginia.
  if (GOVERNMENTS.has(joined(typed)) || GOVERNMENTS.has(joined(listed))) return false;
  if (added.length === 0) return !(mustShareFirstWord && isExtra(listed[0]));
  if (listed.length > 1) return true;
  // Ernesto Miranda is Miranda, but Brown Shoe is not Brown.
  return (
    shared.has(typed.at(-1)) &&
    added.length <= 2 &&
    !added.some(({ letters }) => NOT_GIVEN_NAMES.has(letters))
  );
}

/** A party whole, without its office ("Wainwright, Director"), and on each side of "ex rel.". */
const formsOf = (party) =>
  [...new Set([party, party.split(',')[0], ...party.split(RELATOR)])].map((form) =>
    nameWords(form.replace(PROCEDURAL, '')),
  );

/** `readings` are the places where the typed name may begin, the longest first. */
function isParty(readings, listed) {
  const listedForms = formsOf(listed);
  return readings.some((reading, index) => {
    const [relator, listedRelator] = [reading, listed].map((party) => party.split(RELATOR)[1]);
    if (relator && listedRelator && !isParty([relator], listedRelator)) return false;
    return [reading, ...reading.split(RELATOR)].some((form) => {
      const typed = nameWords(form.replace(PROCEDURAL, ''));
      return listedForms.some((words) => isSameParty(typed, words, index > 0));
    });
  });
}

/** Whether a name from `readCaseName` is that of the case with this title. */
export function matchesName({ first, second, context }, title) {
  const parties = title.split(VERSUS.test(title) ? VERSUS : /\sV\.?\s/);
  if (context?.some((word) => parties.some((party) => isParty([word], party)))) return true;
  if (second) {
    const seconds = [second, second.split(',')[0]];
    return parties
      .slice(1)
      .some((party, index) => isParty(first, parties[index]) && isParty(seconds, party));
  }
  if (PROCEDURAL.test(first[0]) && parties.length > 1) return false;
  return parties.some((party) => isParty(first, party));
}
