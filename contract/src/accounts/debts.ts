import type { Loan } from '../loans/schemas';
import type { Account } from './schemas';

function isOwing({ kind, state, balance }: Account): boolean {
  return kind === 'loan' && balance !== null && (state === 'active' || state === 'failed');
}

/** A loan's account shows what Loan manager does, which a newer source may have told. */
export function withListedDebt(account: Account, loans: readonly Loan[]): Account {
  const { debt, freshness } = account;
  if (!debt || !isOwing(account)) return account;
  const loan = loans.find(({ accountId }) => accountId === account.id);
  if (!loan) {
    const wasRepaidUnseen =
      account.product === 'loan' && account.linkId !== null && debt.outstanding > 0;
    return wasRepaidUnseen ? { ...account, state: 'closed', balance: 0, debt: null } : account;
  }
  const { outstanding, nextDueDate } = loan;
  const isNewer = (loan.freshness.asOf ?? '') > (freshness.asOf ?? '');
  return isNewer
    ? {
        ...account,
        balance: outstanding,
        debt: { ...debt, outstanding, nextDueDate },
        freshness: loan.freshness,
      }
    : { ...account, debt: { ...debt, nextDueDate } };
}

export function loansWithoutAccount(loans: readonly Loan[], accounts: readonly Account[]): Loan[] {
  const shown = new Set<string | null>(accounts.filter(isOwing).map(({ id }) => id));
  return loans.filter(({ accountId }) => !shown.has(accountId));
}
