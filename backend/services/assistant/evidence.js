import PQueue from 'p-queue';
import { DRAFT_TYPES } from '../../../common/draftTypes.js';
import { findDocument } from '../../queries/assistant/documents.js';
import { checkCitations } from '../citations/citeCheckService.js';
import { findSources } from '../library/librarySearchService.js';
import { topicOf } from './followUps.js';
import { locateQuotations } from './quotations.js';
import { estimateTokens } from './tokens.js';

// A burst of turns must leave database connections for everything else.
const libraryWork = new PQueue({ concurrency: 3 });

/** The library's passages on a request, or null for a request that needs no law. */
export function sourcesFor(context, request, signal) {
  const { mode, form } = request;
  const words =
    mode === 'research' ? topicOf(request) : form?.facts[DRAFT_TYPES[form.type].researches];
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
      details: cipher.sealJson({ ...basis, citations, quotations }),
      tokens: estimateTokens(text),
    };
  });
