import type { BankRates } from '@csf/contract/products/rules';
import { MINUTE_MS } from '@csf/contract/time/seoul';
import type { Context, Resource } from '../../platform/context';
import { loadBankRates, stockedKinds } from './catalogue/repository';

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
