import { append } from '../../utils/collections.js';
import { mapInTurns } from '../../utils/turns.js';
import { readProvision } from './findStatutes.js';
import { matchesName, typedName } from './matchName.js';
import { nameWords } from './nameWords.js';
import { isWithin } from './scanning.js';

const MAX_NAMESAKES = 10;

const wordsOf = (name) => (name ? nameWords(typedName(name)).map(({ letters }) => letters) : []);

/** Among the cases cited from a volume, the one in which a page falls. */
export const caseAtPage = (cases, page) =>
  cases.reduce(
    (best, cited) => (cited.page <= page && cited.page >= (best?.page ?? 0) ? cited : best),
    undefined,
  );

/** The latest case of this name, sought among those that share its rarest word. */
function caseNamed(byWord, name) {
  const [namesakes = []] = wordsOf(name)
    .flatMap((word) => (byWord.has(word) ? [byWord.get(word)] : []))
    .sort((a, b) => a.length - b.length);
  return namesakes
    .slice(-MAX_NAMESAKES)
    .findLast((cited) => matchesName(name, typedName(cited.name)));
}

/** Gives each short form, "supra", bare section and "Id." the `fullForm` that it stands for. */
export async function linkShortForms(references, quotations) {
  const [byBook, byWord, bySection] = [new Map(), new Map(), new Map()];
  let previous, code;

  function remember(reference) {
    for (const { book, page, key } of reference.citations) {
      if (book) append(byBook, book, { page, reference });
      else bySection.set(key.split(' § ')[1], reference);
    }
    for (const word of wordsOf(reference.name)) append(byWord, word, reference);
    return reference;
  }

  function fullFormOf(reference) {
    const { kind, name, citations } = reference;
    const [{ book, page, section, provision }] = citations;
    // "Id. § 1367(a)" is a full citation of another section of the same code.
    if (provision && code) Object.assign(citations[0], readProvision(code, provision));
    if (citations.some(({ key }) => key)) return remember(reference);
    if (kind === 'short') return caseAtPage(byBook.get(book) ?? [], page)?.reference;
    if (kind === 'supra') return caseNamed(byWord, name);
    if (section) return bySection.get(section);
    return kind === 'id' ? previous?.fullForm : undefined;
  }

  await mapInTurns(references, (reference) => {
    const [{ start }] = reference.citations;
    reference.fullForm = fullFormOf(reference);
    reference.isQuoted = isWithin(quotations, start);
    // "Id." passes over what was cited within a quotation, a parenthetical or running prose.
    const isAside = reference.isQuoted || start < previous?.asidesEnd;
    if (isAside) return;
    if (reference.kind !== 'section') previous = reference;
    code = reference.fullForm?.citations[0].code;
  });
}
