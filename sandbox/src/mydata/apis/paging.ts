import { z } from 'zod';
import { holderKey, pageSizes } from '../tables';
import { ApiRefusal } from '../wire/refusal';
import { readInput, timestampField, timestampOf, UNCHANGED } from '../wire/requests';
import type { Fields } from '../wire/scalars';
import type { Call } from './call';

const paging = z.object({
  limit: z
    .string()
    .regex(/^\d{1,3}$/)
    .transform(Number)
    .pipe(z.number().min(1).max(500)),
  next_page: z
    .string()
    .regex(/^\d+-\d+$/)
    .optional(),
});

/** A query's matching rows, held between its pages so that each page costs only its own rows. */
export interface Result {
  length: number;
  slice(start: number, end: number): Fields[];
}

export function resultOf<Row>(rows: Row[], toWire: (row: Row) => Fields): Result {
  return { length: rows.length, slice: (start, end) => rows.slice(start, end).map(toWire) };
}

function pageSize({ network, grant, organisation }: Call): number {
  const chosen = pageSizes(network.world).get(holderKey(grant.ci, organisation.institutionId));
  return chosen ?? organisation.quirks.pageSize;
}

/**
 * One page of `<name>_list`. The cursor holds the time of the first page, so rows that arrive
 * meanwhile do not shift the later ones.
 */
export function pageOf(call: Call, name: string, find: (asOf: number) => Result): Fields {
  const { limit, next_page: cursor } = readInput(paging, call.input);
  const [asOf = call.now, offset = 0] = cursor?.split('-').map(Number) ?? [];
  if (asOf > call.now) throw new ApiRefusal('40001', 'next_page');
  const { grant, input, network } = call;
  const query = [grant.ci, input.org_code, call.path, call.asset, asOf];
  const period = [input.from_date, input.to_date, input.from_month, input.charge_month];
  const key = [...query, ...period].join(' ');
  const result = (cursor ? network.results.get(key) : undefined) ?? find(asOf);

  const startsEmpty = !cursor && call.organisation.quirks.emptyFirstPage;
  const rows = startsEmpty ? [] : result.slice(offset, offset + Math.min(limit, pageSize(call)));
  const end = offset + rows.length;
  if (end < result.length) network.results.set(key, result);
  return {
    next_page: end < result.length ? `${asOf}-${end}` : undefined,
    [`${name}_cnt`]: rows.length,
    [`${name}_list`]: rows,
  };
}

/** A list of assets: paged, with a `search_timestamp` that belongs to the first page alone. */
export function assetPage(call: Call, name: string, rows: Fields[]): Fields {
  if (call.assets.length === 0) throw new ApiRefusal('40403');
  const given = readInput(z.object({ search_timestamp: timestampField.optional() }), call.input);
  const page = pageOf(call, name, () => resultOf(rows, (row) => row));
  if (call.input.next_page) {
    if (given.search_timestamp) throw new ApiRefusal('40001', 'search_timestamp with next_page');
    return page;
  }
  if (!call.organisation.quirks.honoursSearchTimestamp) return { search_timestamp: '0', ...page };
  const timestamp = timestampOf({ rows });
  return timestamp === given.search_timestamp
    ? UNCHANGED
    : { search_timestamp: timestamp, ...page };
}
