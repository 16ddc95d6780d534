function compareKeys(first: readonly number[], second: readonly number[]): number {
  for (let index = 0; index < first.length; index++) {
    if (first[index] !== second[index]) return first[index] - second[index];
  }
  return 0;
}

/** Stable ascending sort by the first key that differs. `getKeys` is called once per item. */
export function sortByKeys<Item>(items: readonly Item[], getKeys: (item: Item) => number[]): Item[] {
  return items
    .map((item) => ({ item, keys: getKeys(item) }))
    .sort((first, second) => compareKeys(first.keys, second.keys))
    .map(({ item }) => item);
}
