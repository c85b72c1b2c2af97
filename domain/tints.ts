export function getPreferredTintIndex(id: string, tintCount: number): number {
  return (Number.parseInt(id.slice(0, 8), 16) || 0) % tintCount;
}

/**
 * Gives each id its preferred tint, or the next free one. A tint repeats only once all are in use,
 * and an id's tint does not depend on the ids after it.
 */
export function assignTintIndexes(
  ids: readonly string[],
  tintCount: number,
): Record<string, number> {
  const indexesById: Record<string, number> = {};
  const usedIndexes = new Set<number>();
  for (const id of ids) {
    if (usedIndexes.size === tintCount) {
      usedIndexes.clear();
    }
    let index = getPreferredTintIndex(id, tintCount);
    while (usedIndexes.has(index)) {
      index = (index + 1) % tintCount;
    }
    usedIndexes.add(index);
    indexesById[id] = index;
  }
  return indexesById;
}
