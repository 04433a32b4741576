import { append } from '../../utils/collections.js';

/** Gives `locate(terms)`: a map from each of these stemmed phrases that occurs to its positions. */
export function createPhraseFinder(phrases) {
  const openings = new Set(
    phrases.flatMap((phrase) =>
      phrase.split(' ').map((term, index, all) => all.slice(0, index + 1).join(' ')),
    ),
  );
  return function locate(terms) {
    const places = new Map();
    terms.forEach((term, position) => {
      let phrase = term;
      for (let next = position + 1; openings.has(phrase); next += 1) {
        append(places, phrase, position);
        phrase += ` ${terms[next] ?? ''}`;
      }
    });
    return places;
  };
}
