import { indexWords } from '../../utils/searchWords.js';

/** Every passage that bears on the question, as `{start, end, text}`: best first, never overlapping. */
export function findPassages(text, question) {
  const asked = new Set(indexWords(question).filter((word) => word.length > 3));
  return [...text.matchAll(/\S[^\n]{0,999}/g)]
    .map((match) => ({
      passage: { start: match.index, end: match.index + match[0].length, text: match[0] },
      score: indexWords(match[0]).filter((word) => asked.has(word)).length,
    }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .map(({ passage }) => passage);
}
