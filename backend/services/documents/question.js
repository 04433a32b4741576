import { terms } from '../../utils/terms.js';
import { createPhraseFinder } from './phrases.js';
import { CONCEPTS, TERM_USES } from './thesaurus/index.js';

const MAX_CONCEPTS = 4;
const WEAK_HINT = 0.3;

// "The Supply Agreement between Acme and Birch" says where to look, and not what for.
const DOCUMENT_TITLE =
  /\b(?:the|this|our) (?:(?:\p{Lu}\S{0,40}|and|&) ){0,8}(?:Agreement|Contract|NDA)\b(?: (?:between|among) [^;:?]{1,200}[;:])?/gu;

const FRAMING = new Set(
  terms(`agreement contract document clause provision section paragraph party either say state
    mention specify indicate contain include describe address whether under regarding concerning
    find show tell consider happen anything some all may must not no long last`),
);

const isTelling = (term) => !FRAMING.has(term);

const locate = createPhraseFinder(CONCEPTS.flatMap(({ phrases }) => phrases));

/** How much of the question a concept accounts for. Terms that few concepts use say the most. */
function fitOf({ names, wording, phrases }, places) {
  const isAsked = (phrase) => places.has(phrase);
  const askedTerms = (list) => new Set(list.filter(isAsked).flatMap((phrase) => phrase.split(' ')));
  const named = askedTerms(names);
  if (named.size === 0 && !wording[0].some(isAsked)) return 0;

  let total = 0;
  for (const term of askedTerms(phrases)) {
    const worth = (named.has(term) ? 1 : WEAK_HINT) * (isTelling(term) ? 1 : WEAK_HINT);
    total += worth / TERM_USES.get(term) ** 0.4;
  }
  const ideas = wording.filter((idea) => idea.some(isAsked)).length;
  return total * (2 + ideas / Math.max(2, wording.length));
}

/** What a question asks for: its telling `words`, and `concepts` with weights of up to 1. */
export function readQuestion(question) {
  const untitled = terms(question.replace(DOCUMENT_TITLE, 'agreement'));
  const all = untitled.some(isTelling) ? untitled : terms(question);
  const places = locate(all);
  const best = CONCEPTS.map((concept) => ({ concept, fit: fitOf(concept, places) }))
    .filter(({ fit }) => fit > 0)
    .sort((a, b) => b.fit - a.fit)
    .slice(0, MAX_CONCEPTS);
  return {
    words: all.some(isTelling) ? all.filter(isTelling) : all,
    concepts: best.map(({ concept, fit }) => ({
      ...concept,
      // A faint hint counts for little even when it is the best, and the question's words decide.
      weight: Math.min(1, fit) * (fit / best[0].fit) ** 2,
    })),
  };
}
