/** The index of the first of these ordered items that `isReached`, or their count if none is. */
export function firstReached(items, isReached) {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isReached(items[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function append(lists, key, item) {
  if (!lists.has(key)) lists.set(key, []);
  lists.get(key).push(item);
}

export const wordSet = (words) => new Set(words.trim().split(/\s+/));
