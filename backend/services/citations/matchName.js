import { jurisdictionInFull, US_JURISDICTIONS } from '../../../common/jurisdictions.js';
import { squash, tidyLine } from '../../../common/text.js';
import { wordSet } from '../../utils/collections.js';
import { nameWords } from './nameWords.js';

const VERSUS = /\s(?:vs?\.?|versus|VS\.?)\s/;
const PROCEDURAL = /^\s*(?:in\s+re|ex\s+parte|(?:in\s+the\s+)?matter\s+of)\b/i;
const RELATOR = /\bex\s+rel\b\.?/i;
const COMPANY = /\b(?:Corp|Corporation|Inc)\b/i;
const GOVERNMENTS = new Set([...US_JURISDICTIONS, 'United States'].map(squash));
const GENERIC = wordSet('city town township twp village vill county cnty cty borough state union');
const AGENCIES = wordSet('bd board dept department auditor commn commission');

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

/** "St." alone could stand for Smith or Stone, so it takes more than that to link two names. */
function isTelling(typed, listed) {
  const [ours, theirs] = [typed, listed].map((words) =>
    words.filter(({ letters }) => letters.length > 1 && !GENERIC.has(letters)),
  );
  if (ours.length === 0 || theirs.length === 0) return false;
  if (ours.length + theirs.length > 3 || joined(ours) === joined(theirs)) return true;
  return Math.min(joined(ours).length, joined(theirs).length) > 4;
}

/** A letter lost from a long name of several words is a misprint. Wolf and Wolff are two people. */
function lacksOneLetter(words, whole) {
  const [short, long] = [joined(words), joined(whole)];
  if (words.length < 2 || short.length < 11 || long.length !== short.length + 1) return false;
  const at = [...long].findIndex((letter, index) => letter !== short[index]);
  return /[a-z]/.test(long[at]) && long.slice(at + 1) === short.slice(at);
}

/** A state can stand for its own agency, but New York is not the New York Times. */
const isAgencyOf = (state, words) =>
  joined(words).startsWith(joined(state)) && words.some(({ letters }) => AGENCIES.has(letters));

/** What comes before a company's name proper: the initials of "ALA Schechter Poultry Corp.". */
const isPreamble = ({ letters, isAcronym }) =>
  letters.length <= (isAcronym ? 3 : 2) || /^ass(?:n|ociation)$/.test(letters);

/** One name may leave out words of the other, but may not put different words in their place. */
function isSameParty(typed, listed, mustShareFirstWord) {
  if (typed.length === 0 || listed.length === 0) return false;
  if (joined(typed) === joined(listed)) return true;
  if (lacksOneLetter(typed, listed) || lacksOneLetter(listed, typed)) return true;

  const shared = sharedWords(typed, listed);
  const isShared = (word) => shared.has(word);
  const isExtra = (word) => !isShared(word) && !GENERIC.has(word.letters);
  const [added, dropped] = [typed.filter(isExtra), listed.filter(isExtra)];
  if (added.length + dropped.length === 0) return shared.size > 0;
  if (added.length > 0 && dropped.length > 0) return false;

  if (!isTelling(typed.filter(isShared), listed.filter(isShared))) return false;
  if (GOVERNMENTS.has(joined(typed))) return isAgencyOf(typed, listed);
  if (GOVERNMENTS.has(joined(listed))) return false;
  if (added.length === 0) {
    const opening = listed.find((word) => !isPreamble(word)) ?? listed[0];
    return !(mustShareFirstWord && isExtra(opening));
  }
  // Ernesto Miranda is Miranda, but neither Smith & Brown nor Brown Shoe is Brown.
  if (typed.find(isShared).isLinked) return false;
  const surname = typed.findLast(({ letters }) => letters !== 'america');
  return listed.length > 1 || (isShared(surname) && added.length <= 2);
}

const partyWords = (party) => nameWords(party.replace(PROCEDURAL, ''));

/** `readings` are the places where the typed name may begin, the longest first. */
function isParty(readings, listed) {
  const listedSides = listed.split(RELATOR);
  const listedForms = [...new Set([listed, listed.split('(')[0], ...listedSides])].map(partyWords);
  return readings.some((reading, index) => {
    // "Ohio ex rel. Eaton" is known by Eaton, but is not the case of another state or relator.
    const [state, relator] = reading.split(RELATOR);
    if (relator && listedSides[1])
      return isParty([state], listedSides[0]) && isParty([relator], listedSides[1]);
    const typed = partyWords(relator ?? reading);
    // A person is known by a last name, but Burger King Corp. is not King.
    const mustShareFirstWord = index > 0 || COMPANY.test(listed);
    return listedForms.some((words) => isSameParty(typed, words, mustShareFirstWord));
  });
}

/** Adds the reading "Wainwright" to "Wainwright, Corrections Director", and "Arizona" to "AZ". */
const withPlainest = (readings) => [...readings, jurisdictionInFull(readings[0].split(/[,(]/)[0])];

export const typedName = ({ first, second }) =>
  tidyLine(second ? `${first[0]} v. ${second}` : first[0]).replace(/,$/, '');

/** Whether a name from `readCaseName` is that of the case with this title. */
export function matchesName({ first, second, context }, title) {
  const parties = title.split(VERSUS.test(title) ? VERSUS : /\sV\.?\s/);
  const namesCase = (word) =>
    !GOVERNMENTS.has(squash(word)) && parties.some((party) => isParty([word], party));
  if (context?.some(namesCase)) return true;
  if (second) {
    const [typed, listed] = [[first[0], second], parties].map((names) => names.map(squash));
    if (typed[0] !== listed[0] && typed[0] === listed[1] && typed[1] === listed[0]) return false;
    const [firsts, seconds] = [first, [second]].map(withPlainest);
    return parties
      .slice(1)
      .some((party, index) => isParty(firsts, parties[index]) && isParty(seconds, party));
  }
  if (PROCEDURAL.test(first[0]) && parties.length > 1) return false;
  return parties.some((party) => isParty(first, party));
}
