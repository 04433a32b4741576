import anyAscii from 'any-ascii';
import { wordSet } from '../../utils/collections.js';

/** Titles, company forms and small words, which one person writes and another leaves out. */
const IGNORED = wordSet(`
  the and of mr mrs ms miss mx dr prof rev jr sr ii iii iv esq phd inc incorporated co company corp
  corporation ltd limited llc llp lp pllc plc pc gmbh ag sa sarl srl bv nv pty dba aka`);

/** Words that many unrelated parties share, and those that say who a party is to the client. */
const COMMONPLACE = wordSet(`
  agency apartments associates association bank capital center centre church city clinic college
  construction consulting county department development enterprises estate financial foundation group
  health holding holdings homes hospital industries insurance international investments management
  medical motors national partners properties property real realty rentals restaurant school service
  services solutions state systems technologies trust university de del la van von der
  my our ex former landlord landlady tenant employer boss manager husband wife partner neighbor`);

const LONGEST_RUN = 3;
const SHORTEST_ACRONYM = 3;

/** A name that has no other words keeps these. */
function without(unwanted, words) {
  const kept = words.filter((word) => !unwanted.has(word));
  return kept.length > 0 ? kept : words;
}

function undotCompanyForm(dotted) {
  const letters = dotted.replaceAll('.', '');
  return IGNORED.has(letters) ? letters : dotted;
}

/** The words from `at` on, run together two and three at a time: "de la cruz" as "delacruz". */
export function runsFrom(words, at) {
  const runs = [];
  for (let last = at + 1; last < Math.min(at + LONGEST_RUN, words.length); last += 1)
    runs.push((runs.at(-1) ?? words[at]) + words[last]);
  return runs;
}

export const tellingWords = (words) => without(COMMONPLACE, words);

/** A name's `words` without case or accents, and every `spelling` that a word of it could have. */
export function readName(text) {
  const plain = anyAscii(text)
    .toLowerCase()
    .replace(/['`]/g, '')
    // At the start of a name, "S.A." is someone's initials.
    .replace(/(?<= )(?:[a-z]\.){1,3}[a-z]\b/g, undotCompanyForm);
  const words = without(IGNORED, plain.match(/[a-z0-9]+/g) ?? []);
  const acronym = words.length >= SHORTEST_ACRONYM ? words.map(([first]) => first).join('') : null;
  const spellings = acronym ? [acronym, words.join(''), ...words] : [...words];
  words.forEach((word, at) => spellings.push(...runsFrom(words, at)));
  return { words, acronym, spellings };
}
