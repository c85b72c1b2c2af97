/** Reordering in a flat list whose rows may be nested, given as the depth of each row. */

export interface SiblingRange {
  /** The rows that have the same parent, including the one asked for. */
  siblingIndexes: number[];
  /** The last sibling, or its last descendant. */
  lastIndex: number;
}

export function findSiblingRange(depths: readonly number[], rowIndex: number): SiblingRange {
  const depth = depths[rowIndex] ?? 0;
  const isInsideParent = (index: number): boolean => (depths[index] ?? -1) >= depth;
  let index = rowIndex;
  while (isInsideParent(index - 1)) {
    index -= 1;
  }
  const siblingIndexes = [];
  for (; isInsideParent(index); index += 1) {
    if (depths[index] === depth) {
      siblingIndexes.push(index);
    }
  }
  return { siblingIndexes, lastIndex: index - 1 };
}

/** Returns the rows that have at least one sibling, and can therefore be reordered. */
export function findMovableIndexes(depths: readonly number[]): Set<number> {
  const movableIndexes = new Set<number>();
  // The ancestors of the current row, followed by its previous sibling if it has one.
  let indexesByDepth: number[] = [];
  depths.forEach((depth, index) => {
    const previousSiblingIndex = indexesByDepth[depth];
    if (previousSiblingIndex !== undefined) {
      movableIndexes.add(previousSiblingIndex).add(index);
    }
    indexesByDepth = [...indexesByDepth.slice(0, depth), index];
  });
  return movableIndexes;
}

export function findNearestIndex(offsets: readonly number[], target: number): number {
  const distances = offsets.map((offset) => Math.abs(offset - target));
  return distances.indexOf(distances.reduce((first, second) => Math.min(first, second), Infinity));
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}
