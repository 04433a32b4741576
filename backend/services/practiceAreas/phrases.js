import { wordSet } from '../../utils/collections.js';
import { terms } from '../../utils/terms.js';
import { PHRASES } from './lexicon.js';

const MAX_PHRASE_WORDS = 8;
// "kept deposit" also matches "kept my whole deposit".
const FILLERS = wordSet('a an the my our his her their your its this some any all whole entire');

// Search drops words such as "will" and "at", which matter here.
const stemOf = (word) => terms(word)[0] ?? word;

const newNode = () => ({ next: new Map(), endings: [] });
const TREE = newNode();

function addPhrase(pattern, phrase) {
  let node = TREE;
  for (const word of phrase) {
    const key = word.startsWith('=') ? word : stemOf(word);
    if (!node.next.has(key)) node.next.set(key, newNode());
    node = node.next.get(key);
  }
  // A stem alone would read "several" as "severance", so a lone word must also begin as written.
  const beginning = phrase.length === 1 ? phrase[0].replace(/^=|(ies|es|[sey])$/g, '') : '';
  node.endings.push({ pattern, beginning });
}

for (const [pattern, phrases] of PHRASES) phrases.forEach((phrase) => addPhrase(pattern, phrase));

/** For each of the lexicon's patterns in the words, a map from where it starts to where it ends. */
export function findPatterns(words) {
  const keys = words.map((word) => [stemOf(word), `=${word}`]);
  const found = new Map();

  function follow(node, start, at) {
    if (at === words.length || at - start === MAX_PHRASE_WORDS) return;
    for (const key of keys[at]) {
      const next = node.next.get(key);
      if (!next) continue;
      for (const { pattern, beginning } of next.endings) {
        if (!words[at].startsWith(beginning)) continue;
        found.set(pattern, (found.get(pattern) ?? new Map()).set(start, at));
      }
      follow(next, start, at + 1);
    }
    if (at > start && FILLERS.has(words[at])) follow(node, start, at + 1);
  }

  words.forEach((word, start) => follow(TREE, start, start));
  return found;
}
