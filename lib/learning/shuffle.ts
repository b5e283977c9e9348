/** Returns a number from 0 up to but not including 1, like Math.random. */
export type RandomSource = () => number;

/** Returns a copy of `items` in random order. */
export function shuffleItems<Item>(
  items: readonly Item[],
  getRandom: RandomSource = Math.random,
): Item[] {
  return items
    .map((item) => ({ item, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
