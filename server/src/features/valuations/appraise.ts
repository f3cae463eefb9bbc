import type { Page } from '@csf/contract/route';
import type {
  Address,
  AddressQuery,
  Valuation,
  ValuationRequest,
} from '@csf/contract/valuations/schemas';
import type { Db } from '../../platform/db/database';
import { pageSize } from '../../platform/db/paging';
import { AppError, found } from '../../platform/errors';
import type { MemberCall, ReadCall } from '../../platform/http/call';
import { DEEPEST_RESULT, searchAddresses } from '../../providers/valuation/addresses';
import { estimateProperty, estimateVehicle } from '../../providers/valuation/estimates';
import { countValuations, insertValuation, removeValuation } from './repository';
import { valuationSettings } from './settings';

const REFUSALS = {
  unknown_vehicle: { code: 'plate_unregistered', field: 'plate' },
  unknown_building: { code: 'address_unknown', field: 'addressId' },
  not_priced: { code: 'property_unpriced', field: 'addressId' },
} as const;

export async function findAddresses(
  { context, signal }: ReadCall,
  query: AddressQuery,
): Promise<Page<Address>> {
  const page = query.cursor ?? 1;
  const search = { keyword: query.q, page, pageSize: pageSize(context, { limit: query.limit }) };
  const result = await searchAddresses(context, search, signal);
  if (result === 'too_broad') throw new AppError('address_query_broad', { field: 'q' });
  const hasMore = page * search.pageSize < Math.min(result.total, DEEPEST_RESULT);
  return { items: result.addresses, nextCursor: hasMore ? String(page + 1) : null };
}

async function requireRoom({ context, member }: ReadCall, db: Db): Promise<void> {
  const limit = context.read(valuationSettings).SAVED_VALUATIONS_LIMIT;
  if ((await countValuations(db, member)) >= limit) {
    throw new AppError('valuation_limit', { limit });
  }
}

export async function createValuation(
  call: MemberCall<Valuation>,
  request: ValuationRequest,
): Promise<Valuation> {
  const { context, signal } = call;
  await requireRoom(call, context.db);
  const appraisal = await (request.plate === undefined
    ? estimateProperty(context, request.addressId, signal)
    : estimateVehicle(context, request.plate, signal));
  if (typeof appraisal === 'string') {
    const { code, field } = REFUSALS[appraisal];
    throw new AppError(code, { field });
  }
  return call.commit(async (tx, member) => {
    await requireRoom(call, tx);
    return insertValuation(tx, member, appraisal, context.clock.now());
  });
}

export function deleteValuation(call: MemberCall<{ ok: true }>, id: string): Promise<{ ok: true }> {
  return call.commit(async (tx, member) => {
    found(await removeValuation(tx, member, id));
    return { ok: true };
  });
}
