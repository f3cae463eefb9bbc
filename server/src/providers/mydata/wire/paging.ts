import { isDeepStrictEqual } from 'node:util';
import type { z } from 'zod';
import { MyDataError } from '../faults';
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
  const ask = (position: Fields): Promise<DataReply<Row[]> | undefined> =>
    session.call({ ...call, fields: { ...call.fields, ...position, limit: PAGE_LIMIT } }, schema);
  const seen = new Set<string>();
  let given: { position: Fields; rows: Row[] } | undefined;
  let position = firstPageFields;
  let emptyInARow = 0;

  for (let count = 0; count < MAX_PAGES && emptyInARow < MAX_EMPTY_PAGES_IN_A_ROW; count += 1) {
    let page = await ask(position);
    if (!page && position.search_timestamp !== undefined) return;
    if (!page) throw new MyDataError('bad_reply', 'unchanged_without_timestamp');
    if (page.nextPage !== undefined && seen.has(page.nextPage))
      throw new MyDataError('bad_reply', 'cursor_loop');

    if (given && isDeepStrictEqual(page.value, given.rows)) {
      // Either a page sent twice or real twins. Going back a page and forward again tells which.
      page = await ask(given.position);
      if (!page || !isDeepStrictEqual(page.value, given.rows))
        throw new MyDataError('bad_reply', 'unsteady_paging');
      given = undefined;
      seen.clear();
    } else {
      if (page.value.length > 0) given = { position, rows: page.value };
      yield page;
    }

    if (page.nextPage === undefined) return;
    seen.add(page.nextPage);
    emptyInARow = page.value.length === 0 ? emptyInARow + 1 : 0;
    position = { next_page: page.nextPage };
  }
  throw new MyDataError('bad_reply', 'endless_paging');
}
