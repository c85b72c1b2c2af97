import { useMemo } from "react";

import { createItemSearch } from "../domain/search";

/** Filters `items` by `query`. `getTexts` must be stable, or the index is rebuilt on each render. */
export function useSearch<Item extends object>(
  items: readonly Item[],
  query: string,
  getTexts: (item: Item) => readonly (string | null | undefined)[],
): readonly Item[] {
  const searchItems = useMemo(() => createItemSearch(getTexts), [getTexts]);
  return useMemo(() => searchItems(items, query), [searchItems, items, query]);
}
