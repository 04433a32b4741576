import { addTo, sumOf } from '../../utils/sums.js';
import { terms } from '../../utils/terms.js';
import { splitPassages } from './clauses.js';
import { createPhraseFinder } from './phrases.js';
import { readQuestion } from './question.js';

const NEAR_TERMS = 8;
const WEAKEST_SHARE = 0.1;
const LONG_PASSAGE_TERMS = 200;
const WEIGHTS = {
  closeness: 0.3,
  heading: 0.4,
  name: 0.1,
  list: 0.7,
  clause: 0.25,
  words: 0.25,
  ownWords: 0.6,
};

const HYPHENATED = /(?<!\p{L})\p{L}{1,30}-\n?\p{L}{1,30}/gu;

/** "Sub-license" is also read as "sublicense". */
const termsOf = (text) =>
  terms(`${text} ${(text.match(HYPHENATED) ?? []).join(' ').replace(/-\n?/g, '')}`);

/**
 * The passages, each with the `places` of these phrases in it and the `titles` of those in its
 * headings. `weigh(phrases)` gives the ones that the document has a rarity of up to 1.
 */
function indexDocument(text, phrases) {
  const locate = createPhraseFinder(phrases);
  const passages = splitPassages(text);
  const counts = new Map();
  for (const passage of passages) {
    const words = termsOf(text.slice(passage.start, passage.end));
    passage.length = words.length;
    passage.places = locate(words);
    passage.titles = locate(terms(passage.headings.join(' ')));
    for (const phrase of passage.places.keys()) addTo(counts, phrase, 1);
  }
  const rarityOf = (count) => Math.log1p(passages.length / count) / Math.log1p(passages.length);
  const weigh = (some) =>
    some.flatMap((phrase) =>
      counts.has(phrase) ? { phrase, rarity: rarityOf(counts.get(phrase)) } : [],
    );
  return { passages, weigh };
}

/** From 0 to 1. Rare wording counts most, and each further way of saying the idea adds less. */
const evidence = (idea, places) =>
  1 -
  idea.reduce(
    (doubt, { phrase, rarity }) => (places?.has(phrase) ? doubt * (0.67 - 0.47 * rarity) : doubt),
    1,
  );

/** The share of a concept's ideas that stand near its essential one. */
function closeness(ideas, places) {
  const positions = ideas.map((idea) => idea.flatMap(({ phrase }) => places.get(phrase) ?? []));
  const isNear = (position) => positions[0].some((at) => Math.abs(at - position) <= NEAR_TERMS);
  return positions.filter((some) => some.some(isNear)).length / ideas.length;
}

function conceptScorer({ names, wording, weight }, weigh) {
  const ideas = wording.map(weigh);
  const name = weigh(names);
  if (ideas[0].length + name.length === 0) return () => 0;
  // The ideas together are worth far more than the sum of each alone.
  const together = (essential, support) => (0.17 + essential) * (0.4 + support) ** 1.5;
  return ({ places, titles, lead }) => {
    const [essential, ...others] = ideas.map((idea) =>
      Math.max(evidence(idea, places), WEIGHTS.list * evidence(idea, lead?.places)),
    );
    const support = others.length > 0 ? sumOf(others) / others.length : essential;
    const nearness = essential && WEIGHTS.closeness * closeness(ideas, places);
    const said = (together(essential, support) - together(0, 0)) * (1 + nearness);
    const headed = WEIGHTS.heading * evidence(name, titles) * (0.5 + said);
    return weight * (said + headed + WEIGHTS.name * evidence(name, places));
  };
}

/** The share of the question's words and word pairs that a passage has. */
function wordScorer(phrases, [mainConcept], weigh) {
  const explained = new Set(mainConcept?.phrases.join(' ').split(' '));
  const asked = weigh(phrases);
  const whole = sumOf(asked, ({ rarity }) => rarity);
  // The concept does not speak for a name, a figure or a word of the trade, so those count for more.
  const worths = new Map(
    asked.map(({ phrase, rarity }) => {
      const isKnown = phrase.split(' ').every((term) => explained.has(term));
      return [phrase, ((isKnown ? WEIGHTS.words : WEIGHTS.ownWords) * rarity) / whole];
    }),
  );
  return ({ places }) => sumOf([...places.keys()], (phrase) => worths.get(phrase) ?? 0);
}

/** Every passage that bears on the question, as `{start, end, text}`: best first, never overlapping. */
export function findPassages(text, question) {
  const { words, concepts } = readQuestion(question);
  const pairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
  const asked = [...new Set([...words, ...pairs])];
  const { passages, weigh } = indexDocument(text, [
    ...asked,
    ...concepts.flatMap(({ phrases }) => phrases),
  ]);
  const scorers = concepts.map((concept) => conceptScorer(concept, weigh));
  const scoreWords = wordScorer(asked, concepts, weigh);

  // A good sentence lifts the rest of its clause, and a good item the words that introduce its list.
  const own = passages.map((passage) => sumOf(scorers, (score) => score(passage)));
  const best = new Map();
  passages.forEach(({ clause, lead }, index) => {
    for (const group of [clause, lead]) best.set(group, Math.max(best.get(group) ?? 0, own[index]));
  });

  return passages
    .map((passage, index) => {
      const score =
        Math.max(own[index], WEIGHTS.list * (best.get(passage) ?? 0)) +
        WEIGHTS.clause * best.get(passage.clause) +
        scoreWords(passage);
      return { passage, score: score / (1 + passage.length / LONG_PASSAGE_TERMS) };
    })
    .sort((a, b) => b.score - a.score)
    .filter(
      ({ passage, score }, index, [top]) =>
        score > WEAKEST_SHARE * top.score || scoreWords(passage) > 0,
    )
    .map(({ passage: { start, end } }) => ({ start, end, text: text.slice(start, end) }));
}
