import { firstReached } from '../../utils/collections.js';

// A term's postings are `{ids, counts}`: the passages that hold it, ascending, and how often each
// does. A stored entry is a 32-bit id and an 8-bit count.
export const ENTRY_BYTES = 5;
const MAX_COUNT = 255;

const SATURATION = 0.8;
const BLOCK = 2 ** 16;
const STRIDES = [256, 16, 1];
const ID_RANGE = 2 ** 31;

export function addUse({ ids, counts }, id) {
  if (ids.at(-1) !== id) {
    ids.push(id);
    counts.push(1);
  } else if (counts.at(-1) < MAX_COUNT) counts[counts.length - 1] += 1;
}

export function encodePostings({ ids, counts }) {
  const bytes = Buffer.allocUnsafe(ids.length * ENTRY_BYTES);
  ids.forEach((id, index) => {
    bytes.writeInt32BE(id, index * ENTRY_BYTES);
    bytes[index * ENTRY_BYTES + 4] = counts[index];
  });
  return bytes;
}

export function decodePostings(bytes) {
  const ids = new Int32Array(bytes.length / ENTRY_BYTES);
  const counts = new Uint8Array(ids.length);
  for (let index = 0; index < ids.length; index += 1) {
    ids[index] = bytes.readInt32BE(index * ENTRY_BYTES);
    counts[index] = bytes[index * ENTRY_BYTES + 4];
  }
  return { ids, counts };
}

const firstFrom = (ids, id) => firstReached(ids, (each) => each >= id);

/** How often the term is used in the `length` passages from `first`. */
export function usesIn({ ids, counts }, first, length) {
  let uses = 0;
  for (let at = firstFrom(ids, first); ids[at] < first + length; at += 1) uses += counts[at];
  return uses;
}

/** How often the term is used in the passages with these ascending ids. */
export function usesAmong({ ids, counts }, wanted) {
  let [uses, at] = [0, 0];
  for (const id of wanted) {
    for (const stride of STRIDES)
      while (at + stride <= ids.length && ids[at + stride - 1] < id) at += stride;
    if (ids[at] === id) uses += counts[at];
  }
  return uses;
}

/** The BM25 score, by the weighted `lists`, of each of the `length` passages from `first`. */
export function scorePassages(lists, first, length) {
  const scores = new Float32Array(length);
  for (const { ids, counts, weight } of lists) {
    const end = firstFrom(ids, first + length);
    for (let at = firstFrom(ids, first); at < end; at += 1)
      scores[ids[at] - first] += (weight * counts[at]) / (counts[at] + SATURATION);
  }
  return scores;
}

/**
 * The ids of the passages that hold any of the weighted `lists`, best first. Scores are summed one
 * block of ids at a time, so memory follows the lists and not the library.
 */
export function rankPassages(lists, first = 0, length = ID_RANGE) {
  const end = first + length;
  const nextId = (from) => Math.min(...lists.map(({ ids }) => ids[firstFrom(ids, from)] ?? end));
  const ranked = [];
  for (let base = nextId(first); base < end; base = nextId(base + BLOCK)) {
    const scores = scorePassages(lists, base, Math.min(BLOCK, end - base));
    // Score and id share one number, which sorts without a comparison function.
    for (let slot = 0; slot < scores.length; slot += 1)
      if (scores[slot] > 0)
        ranked.push(Math.round(scores[slot] * 100) * ID_RANGE + (ID_RANGE - 1 - base - slot));
  }
  return new Float64Array(ranked)
    .sort()
    .reverse()
    .map((packed) => ID_RANGE - 1 - (packed & (ID_RANGE - 1)));
}
