type SortKey = number | string;

function compareKeys(first: readonly SortKey[], second: readonly SortKey[]): number {
  for (let index = 0; index < first.length; index++) {
    if (first[index] !== second[index]) return first[index] < second[index] ? -1 : 1;
  }
  return 0;
}

/** Stable ascending sort by the first key that differs. `getKeys` is called once per item. */
export function sortByKeys<Item>(items: readonly Item[], getKeys: (item: Item) => SortKey[]): Item[] {
  return items
    .map((item) => ({ item, keys: getKeys(item) }))
    .sort((first, second) => compareKeys(first.keys, second.keys))
    .map(({ item }) => item);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function hasDuplicates(items: readonly unknown[]): boolean {
  return new Set(items).size < items.length;
}

/** The integers from `min` to `max`, both included. Empty when `max` is below `min`. */
export function listIntegers(min: number, max: number): number[] {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}
