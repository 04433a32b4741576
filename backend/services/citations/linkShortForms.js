import { nameWords } from './nameWords.js';

const wordsOf = (party = '') => nameWords(party).map(({ letters }) => letters);

/** Among the cases cited from a volume, the one in which a page falls. */
export const caseAtPage = (cases, page) =>
  cases.reduce(
    (best, cited) => (cited.page <= page && cited.page >= (best?.page ?? 0) ? cited : best),
    undefined,
  );

/** Gives each short form, "supra", bare section and "Id." the full reference it stands for. */
export function linkShortForms(references, quotations) {
  const [byBook, byWord, bySection] = [new Map(), new Map(), new Map()];
  let previous;
  let next = 0;

  function remember(reference) {
    const { citations, name } = reference;
    for (const { book, page, key } of citations) {
      if (!book) bySection.set(key.split(' § ')[1], reference);
      else if (byBook.has(book)) byBook.get(book).push({ page, reference });
      else byBook.set(book, [{ page, reference }]);
    }
    for (const word of [name?.second, name?.first[0]].flatMap(wordsOf)) byWord.set(word, reference);
    return reference;
  }

  function fullFormOf(reference) {
    const { kind, name, citations } = reference;
    const [{ book, page, section }] = citations;
    if (kind === 'case' || kind === 'statute') return remember(reference);
    if (kind === 'short') return caseAtPage(byBook.get(book) ?? [], page)?.reference;
    if (kind === 'supra') return byWord.get(wordsOf(distinctiveParty(name))[0]);
    if (section) return bySection.get(section);
    return kind === 'id' ? previous?.fullForm : undefined;
  }

  for (const reference of references) {
    reference.fullForm = fullFormOf(reference);
    const [{ start }] = reference.citations;
    while (quotations[next]?.end <= start) next += 1;
    reference.isQuoted = quotations[next]?.start <= start;
    // "Id." passes over what was cited within a quotation, a parenthetical or running prose.
    const isAside = reference.isQuoted || start < previous?.asidesEnd;
    if (!isAside && reference.kind !== 'section') previous = reference;
  }
}

function distinctiveParty(name) {
  const first = name?.first.at(-1);
  return /^(?:United\s+States|State|People|Commonwealth)$/.test(first) ? name.second : first;
}
