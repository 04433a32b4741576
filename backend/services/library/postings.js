// A term's postings are `{ids, counts}`: the passages that hold it, ascending, and how often each
// does. A stored entry is a 32-bit id and an 8-bit count.
export const ENTRY_BYTES = 5;
const MAX_COUNT = 255;

const SATURATION = 0.8;
const BLOCK = 2 ** 16;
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

function firstFrom(ids, id) {
  let low = 0;
  let high = ids.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (ids[middle] < id) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** How often the term is used in the `length` passages from `first`. */
export function usesIn({ ids, counts }, first, length) {
  let uses = 0;
  for (let at = firstFrom(ids, first); ids[at] < first + length; at += 1) uses += counts[at];
  return uses;
}

/**
 * The ids of the passages that hold any of the weighted `lists`, best first by BM25. Scores are
 * summed one block of ids at a time, so memory follows the lists and not the library.
 */
export function rankPassages(lists, first = 0, length = ID_RANGE) {
  const cursors = lists.map(({ ids }) => firstFrom(ids, first));
  const nextId = () => Math.min(...lists.map(({ ids }, list) => ids[cursors[list]] ?? Infinity));
  const scores = new Float32Array(Math.min(BLOCK, length));
  const ranked = [];
  for (let base; (base = nextId()) < first + length;) {
    const limit = Math.min(base + BLOCK, first + length);
    const touched = [];
    lists.forEach(({ ids, counts, weight }, list) => {
      let at = cursors[list];
      for (; at < ids.length && ids[at] < limit; at += 1) {
        const slot = ids[at] - base;
        if (scores[slot] === 0) touched.push(slot);
        scores[slot] += (weight * counts[at]) / (counts[at] + SATURATION);
      }
      cursors[list] = at;
    });
    for (const slot of touched) {
      // Score and id share one number, which sorts without a comparison function.
      ranked.push(Math.round(scores[slot] * 100) * ID_RANGE + (ID_RANGE - 1 - base - slot));
      scores[slot] = 0;
    }
  }
  return new Float64Array(ranked)
    .sort()
    .reverse()
    .map((packed) => ID_RANGE - 1 - (packed & (ID_RANGE - 1)));
}
