import { ageOn } from '@csf/contract/input/birth-date';
import { scoreBandOf } from '@csf/contract/products/rules';
import type { ProductPage, ProductQuery } from '@csf/contract/products/schemas';
import { seoulDay } from '@csf/contract/time/seoul';
import { pageSize } from '../../../platform/db/paging';
import type { ReadCall } from '../../../platform/http/call';
import { creditFileOf } from '../../credit/service';
import { matchProduct } from './matching';
import { searchProducts } from './repository';

async function latestBand(call: ReadCall): Promise<ProductPage['matchedTo']> {
  const { latest } = creditFileOf(await call.summaries());
  return latest && { score: latest.score, band: scoreBandOf(latest.score) };
}

export async function listProducts(call: ReadCall, query: ProductQuery): Promise<ProductPage> {
  const { context, member } = call;
  const today = seoulDay(context.clock.now());
  const matchedTo = query.kind === 'loan' ? await latestBand(call) : null;
  const match = {
    age: member.identity && ageOn(member.identity.birthDate, today),
    today,
    band: matchedTo?.band ?? null,
    termMonths: query.termMonths,
    amount: query.amount,
  };
  const size = pageSize(context, { limit: query.limit });
  const { rows, total } = await searchProducts(context.db, query, match, size);
  const next = (query.cursor ?? 0) + size;
  return {
    items: rows.map(({ listing, demo }) => matchProduct(listing, demo, match)),
    nextCursor: next < total ? String(next) : null,
    total,
    matchedTo,
  };
}
