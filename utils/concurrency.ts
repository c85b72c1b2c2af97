/**
 * Processes `items` in order, at most `limit` at a time. After a failure it starts no further
 * item, waits for those in progress, and rejects with the first error.
 */
export async function processConcurrently<Item>(
  items: readonly Item[],
  limit: number,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  const remainingItems = items.values();
  const errors: unknown[] = [];

  async function processRemainingItems(): Promise<void> {
    for (const item of remainingItems) {
      await processItem(item).catch((error: unknown) => errors.push(error));
      if (errors.length > 0) {
        return;
      }
    }
  }

  await Promise.all(Array.from({ length: limit }, processRemainingItems));
  if (errors.length > 0) {
    throw errors[0];
  }
}
