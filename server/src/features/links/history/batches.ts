import type { WholeDays } from '../../../providers/mydata/history';

/** So that progress still shows, and little is lost to a crash, when a bank is slow. */
const MAX_GATHERING_MS = 1000;

/** Gathers pages into batches, since a transaction costs far more than the rows in it. */
export async function* inBatches<Row>(
  pages: AsyncIterable<WholeDays<Row>>,
  minRows: number,
): AsyncGenerator<WholeDays<Row>> {
  let batch: WholeDays<Row> | undefined;
  let startedAt = performance.now();
  try {
    for await (const { rows, wholeFrom } of pages) {
      batch = { rows: [...(batch?.rows ?? []), ...rows], wholeFrom };
      if (batch.rows.length < minRows && performance.now() - startedAt < MAX_GATHERING_MS) continue;
      yield batch;
      batch = undefined;
      startedAt = performance.now();
    }
  } catch (error) {
    // The days before a failure are as good as any.
    if (batch) yield batch;
    throw error;
  }
  if (batch) yield batch;
}
