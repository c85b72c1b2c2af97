/** Search that finds "Müller" for "muller" and "mueller", and "Straße" for "strasse". */

function decomposeText(text: string): string {
  return text.toLowerCase().replaceAll("ß", "ss").normalize("NFD");
}

function removeDiacritics(decomposedText: string): string {
  return decomposedText.replace(/[\u0300-\u036f]/g, "");
}

function transcribeUmlauts(decomposedText: string): string {
  return removeDiacritics(decomposedText.replace(/([aou])\u0308/g, "$1e"));
}

/** Returns the text in which `createSearchMatcher` looks: both spellings of every umlaut. */
export function buildSearchText(parts: readonly (string | null | undefined)[]): string {
  const decomposedText = decomposeText(parts.join(" "));
  const plainText = removeDiacritics(decomposedText);
  return plainText === decomposedText
    ? plainText
    : `${plainText} ${transcribeUmlauts(decomposedText)}`;
}

/** Returns a predicate for search texts that contain every word of `query`. */
export function createSearchMatcher(query: string): (searchText: string) => boolean {
  const words = transcribeUmlauts(decomposeText(query)).split(/\s+/);
  return (searchText) => words.every((word) => searchText.includes(word));
}

/** Returns a search over items that computes the search text of each item only once. */
export function createItemSearch<Item extends object>(
  getTexts: (item: Item) => readonly (string | null | undefined)[],
): (items: readonly Item[], query: string) => readonly Item[] {
  const searchTexts = new WeakMap<Item, string>();

  function addSearchText(item: Item): string {
    const searchText = buildSearchText(getTexts(item));
    searchTexts.set(item, searchText);
    return searchText;
  }

  return (items, query) => {
    if (query === "") {
      return items;
    }
    const isMatch = createSearchMatcher(query);
    return items.filter((item) => isMatch(searchTexts.get(item) ?? addSearchText(item)));
  };
}
