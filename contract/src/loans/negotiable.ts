import type { Loan } from './schemas';

/**
 * Whether the member can ask for a lower rate on it, or move it. Both hold only against a financial
 * company, and a loan of no known kind that names none is owed to a person.
 */
export function isNegotiable(loan: Pick<Loan, 'kind' | 'institutionName' | 'dispute'>): boolean {
  return !loan.dispute && (loan.kind !== 'other' || loan.institutionName !== '');
}
