import type { Account } from '@csf/contract/accounts/schemas';
import type { Language } from '@csf/contract/language';
import { formatMoney, formatWon } from '@csf/contract/money/format';

/** An account's balance, a line for each currency. Nothing is converted. */
export function balanceLines({ balance, foreignBalances }: Account, language: Language): string[] {
  const foreign = foreignBalances.map((it) => formatMoney(it.amount, it.currency, language));
  return balance === 0 && foreign.length > 0 ? foreign : [formatWon(balance, language), ...foreign];
}

/** A closed account, or one outside the consent, has no balance that we know. */
export function hasBalance({ state }: Account): boolean {
  return state === 'active' || state === 'failed';
}
