import { squash } from '../../../common/text.js';
import { readCitingPassages } from '../../queries/library/citedAuthorities.js';
import { append } from '../../utils/collections.js';
import { typedName } from './matchName.js';
import { readCaseName } from './readCaseName.js';
import { plainText } from './scanning.js';

// One opinion can misprint a name, and among very many a few can.
const AGREEMENT = { opinions: 2, share: 0.1 };

/** The names by which the library's opinions agree to cite a case, such as "Civil Rights Cases". */
export async function findOtherNames(db, { citationKey }) {
  const passages = await readCitingPassages(db, citationKey);
  const spellings = new Map();
  for (const { text, mentions } of passages) {
    const { start } = mentions.find(({ key }) => key === citationKey);
    const name = readCaseName(plainText(text), 0, start);
    if (name?.starts) append(spellings, squash(typedName(name)), typedName(name));
  }
  const needed = Math.max(AGREEMENT.opinions, AGREEMENT.share * passages.length);
  return [...spellings.values()].filter(({ length }) => length >= needed).map(([name]) => name);
}
