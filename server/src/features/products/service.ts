import { ageOn } from '@csf/contract/input/birth-date';
import { type BankRates, scoreBandOf } from '@csf/contract/products/rules';
import type { ProductPage, ProductQuery } from '@csf/contract/products/schemas';
import { MINUTE_MS, seoulDay } from '@csf/contract/time/seoul';
import { type Context, type Resource } from '../../platform/context';
import { pageSize } from '../../platform/db/paging';
import type { ReadCall } from '../../platform/http/call';
import { creditFileOf } from '../credit/service';
import { matchProduct } from './matching';
import { searchProducts } from './search';
import { loadBankRates, stockedKinds } from './store';

interface Look {
  isStocked: boolean;
  bankRates: BankRates | null;
  keptUntil: number;
}

const lastLook: Resource<Look> = {
  open: () => ({ isStocked: false, bankRates: null, keptUntil: 0 }),
};

/** Home asks on every visit, so the answer is kept for a minute. */
async function lookAtCatalogue(context: Context): Promise<Look> {
  const kept = context.use(lastLook);
  const now = context.clock.now().getTime();
  if (now >= kept.keptUntil) {
    const kinds = await stockedKinds(context.db);
    kept.isStocked = kinds.length > 0;
    kept.bankRates = kinds.includes('loan') ? await loadBankRates(context.db) : null;
    kept.keptUntil = now + MINUTE_MS;
  }
  return kept;
}

export async function hasProducts(context: Context): Promise<boolean> {
  return (await lookAtCatalogue(context)).isStocked;
}

/** Null while the catalogue holds no bank's credit loan. Call it outside a transaction. */
export async function bankRatesOf(context: Context): Promise<BankRates | null> {
  return (await lookAtCatalogue(context)).bankRates;
}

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
