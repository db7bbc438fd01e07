const DEFAULT_BATCH_SIZE = 500;

/** A connection cannot query during a COPY, so some importers alternate the two. */
export async function* groupIntoBatches<Item>(
  items: AsyncIterable<Item>,
  batchSize = DEFAULT_BATCH_SIZE
): AsyncGenerator<Item[]> {
  const batch: Item[] = [];
  for await (const item of items) {
    batch.push(item);
    if (batch.length === batchSize) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}
