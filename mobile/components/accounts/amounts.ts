import type { Account } from '@csf/contract/accounts/schemas';
import type { Language } from '@csf/contract/language';
import { formatMoney, formatWon } from '@csf/contract/money/format';

/** An account's balance, a line for each currency. Nothing is converted. */
export function balanceLines({ balance, foreignBalances }: Account, language: Language): string[] {
  const foreign = foreignBalances.map((it) => formatMoney(it.amount, it.currency, language));
  if (balance === null) return foreign;
  return balance === 0 && foreign.length > 0 ? foreign : [formatWon(balance, language), ...foreign];
}

/** A closed account, one outside the consent, and one never read have no balance that we know. */
export function hasBalance({ state, balance }: Account): boolean {
  return balance !== null && (state === 'active' || state === 'failed');
}

/** A file shows what is drawn of an overdraft, and never its limit. */
export function debtWithTerms({ debt, product, linkId }: Account): Account['debt'] {
  return product === 'overdraft' && linkId === null ? null : debt;
}
