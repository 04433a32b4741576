export const sumOf = (items, valueOf = (item) => item) =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

export const addTo = (sums, key, amount) => sums.set(key, (sums.get(key) ?? 0) + amount);
