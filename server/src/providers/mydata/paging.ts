import type { z } from 'zod';
import { MyDataError } from './faults';
import type { DataCall, DataReply, Fields, Session } from './session';

const PAGE_LIMIT = '500';
/** Relays give as few as 20 rows a page, and a link holds up to 200,000. */
const MAX_PAGES = 10_000;
const MAX_EMPTY_PAGES_IN_A_ROW = 50;

/**
 * Every page of one query. Only a missing `next_page` ends it, since a page may be empty.
 * Yields nothing when the provider answers that nothing has changed.
 */
export async function* pagesOf<Row>(
  session: Session,
  call: DataCall,
  schema: z.ZodType<Row[]>,
  firstPageFields: Fields = {},
): AsyncGenerator<DataReply<Row[]>> {
  const seen = new Set<string>();
  let emptyInARow = 0;
  let position = firstPageFields;

  while (seen.size < MAX_PAGES && emptyInARow < MAX_EMPTY_PAGES_IN_A_ROW) {
    const fields = { ...call.fields, ...position, limit: PAGE_LIMIT };
    const page = await session.call({ ...call, fields }, schema);
    if (!page) {
      if (position.search_timestamp !== undefined) return;
      throw new MyDataError('bad_reply', 'unchanged_without_timestamp');
    }
    // Checked before the rows are passed on, because a repeated page would double them.
    if (page.nextPage !== undefined && seen.has(page.nextPage)) {
      throw new MyDataError('bad_reply', 'cursor_loop');
    }
    yield page;
    if (page.nextPage === undefined) return;

    seen.add(page.nextPage);
    emptyInARow = page.value.length === 0 ? emptyInARow + 1 : 0;
    position = { next_page: page.nextPage };
  }
  throw new MyDataError('bad_reply', 'endless_paging');
}
