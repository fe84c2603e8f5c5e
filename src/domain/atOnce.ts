/** Maps the items, so many at a time. After a failure it starts no more, and rejects once those begun have ended. */
export async function mapAtOnce<Item, Result>(
  lanes: number,
  items: readonly Item[],
  work: (item: Item, index: number) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const failures: unknown[] = [];
  const waiting = items.entries();
  async function lane(): Promise<void> {
    for (const [index, item] of waiting) {
      if (failures.length > 0) return;
      results[index] = await work(item, index);
    }
  }
  await Promise.all(
    Array.from({ length: Math.min(lanes, items.length) }, () => lane().catch((error: unknown) => failures.push(error))),
  );
  if (failures.length > 0) throw failures[0];
  return results;
}
