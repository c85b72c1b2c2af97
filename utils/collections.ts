/** Array helpers that Hermes lacks. */

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Returns a copy in ascending order of a number, an ISO date or an ISO instant. */
export function sortBy<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => number | string,
): Item[] {
  return Array.from(items, (item) => ({ item, key: getKey(item) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}

const nameCollator = new Intl.Collator("de", { numeric: true, sensitivity: "base" });

/** Returns a copy in dictionary order, where "Ä" sorts with "A" and "2" before "10". */
export function sortByName<Item>(items: Iterable<Item>, getName: (item: Item) => string): Item[] {
  return [...items].sort((first, second) => nameCollator.compare(getName(first), getName(second)));
}

export function maxBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item | undefined {
  const values = items.map(getValue);
  return items[
    values.indexOf(values.reduce((first, second) => Math.max(first, second), -Infinity))
  ];
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Returns the entries of `next` whose JSON differs from that in `previous`. */
export function pickChangedFields<Fields extends object>(
  previous: object,
  next: Fields,
): Partial<Fields> {
  const previousValues = new Map(Object.entries(previous));
  const changedEntries = Object.entries(next).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(previousValues.get(name)),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
