import { useMemo } from "react";

import { buildSearchText, createSearchMatcher } from "../domain/search";

/** Filters `items` by `query`. `getTexts` must be stable, or the index is rebuilt on each render. */
export function useSearch<Item>(
  items: readonly Item[],
  query: string,
  getTexts: (item: Item) => readonly (string | null | undefined)[],
): readonly Item[] {
  const searchTexts = useMemo(
    () => items.map((item) => buildSearchText(getTexts(item))),
    [items, getTexts],
  );
  return useMemo(() => {
    if (query.trim() === "") {
      return items;
    }
    const isMatch = createSearchMatcher(query);
    return items.filter((_item, index) => isMatch(searchTexts[index] ?? ""));
  }, [items, searchTexts, query]);
}
