import type { WholeDays } from '../../../providers/mydata/history/history';
import { readAhead } from './read-ahead';

/** So that progress still shows, and little is lost to a crash, when a bank is slow. */
const MAX_GATHERING_MS = 1000;

/**
 * Gathers pages into batches, since a transaction costs far more than the rows in it. Each page is
 * prepared while the next is on its way.
 */
export async function* inBatches<Row, Ready>(
  pages: AsyncGenerator<WholeDays<Row>>,
  minRows: number,
  prepare: (rows: Row[]) => Ready[],
): AsyncGenerator<WholeDays<Ready>> {
  let batch: WholeDays<Ready> | undefined;
  let rowCount = 0;
  let startedAt = performance.now();
  try {
    for await (const { rows, wholeFrom } of readAhead(pages)) {
      batch = { rows: [...(batch?.rows ?? []), ...prepare(rows)], wholeFrom };
      rowCount += rows.length;
      if (rowCount < minRows && performance.now() - startedAt < MAX_GATHERING_MS) continue;
      yield batch;
      [batch, rowCount] = [undefined, 0];
      startedAt = performance.now();
    }
  } catch (error) {
    // The days before a failure are as good as any.
    if (batch) yield batch;
    throw error;
  }
  if (batch) yield batch;
}
