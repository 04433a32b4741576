import PQueue from 'p-queue';
import { DRAFT_TYPES } from '../../../common/draftTypes.js';
import { findDocument } from '../../queries/documents.js';
import { checkCitations } from '../citations/citeCheckService.js';
import { findSources } from '../library/librarySearchService.js';
import { locateQuotations } from './quotations.js';
import { estimateTokens } from './tokens.js';
import { sealJson } from './views.js';

// A burst of turns must leave database connections for everything else.
const libraryWork = new PQueue({ concurrency: 3 });

const REFERS_BACK =
  /^(?:and|but|what about|how about|(?:does|did|is|was|would) th(?:at|is))\b|\bth(?:at|is|ose|ese) (?:case|rule|test|statute|section|holding|decision|standard)s?\b|\bthe (?:dissent|majority)\b/i;

function searchWordsFor({ mode, form, text, history }) {
  if (form) return form.facts[DRAFT_TYPES[form.type].researches];
  if (mode !== 'research') return null;
  if (!REFERS_BACK.test(text)) return text;
  const topic = history.find(({ question }) => !REFERS_BACK.test(question));
  return `${topic?.question ?? ''} ${text}`;
}

/** The library's passages on a request, or null for a request that needs no law. */
export function searchLibrary(context, request, signal) {
  const words = searchWordsFor(request);
  return words ? libraryWork.add(() => findSources(context, words), { signal }) : null;
}

/** The stored form of an answer, with its citations and quotations checked against `basis`. */
export const checkedAnswer = (context, lawyer, text, basis) =>
  libraryWork.add(async () => {
    const { db, cipher } = context;
    const document =
      basis?.reading && (await findDocument(db, lawyer.id, basis.reading.documentId));
    const citations = await checkCitations(context, text);
    const quotations = await locateQuotations(text, {
      ...basis,
      citations,
      documentText: cipher.open(document?.text),
    });
    return {
      content: cipher.seal(text),
      details: sealJson(context, { ...basis, citations, quotations }),
      tokens: estimateTokens(text),
    };
  });
