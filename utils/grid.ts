export interface GridRow<Item> {
  id: string;
  items: Item[];
}

export function splitIntoRows<Item>(items: readonly Item[], columnCount: number): GridRow<Item>[] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) => ({
    id: String(rowIndex),
    items: items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  }));
}
