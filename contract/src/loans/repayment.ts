import type { Loan } from './schemas';

type Balance = Pick<Loan, 'principal' | 'outstanding'>;

function percentToOneDecimal(part: number, whole: number): number {
  return whole > 0 ? Math.round((Math.max(part, 0) * 1000) / whole) / 10 : 0;
}

/** Percent of the principal repaid. Never below 0, even when unpaid interest swells the balance. */
export function repaymentRate({ principal, outstanding }: Balance): number {
  return percentToOneDecimal(principal - outstanding, principal);
}

/** The rate reads 100.0% while something is still owed. */
export function isRoundedToRepaid(balance: Balance): boolean {
  return balance.outstanding > 0 && repaymentRate(balance) === 100;
}

/** Percent of an overdraft's limit in use. */
export function limitUsedRate({ principal, outstanding }: Balance): number {
  return percentToOneDecimal(outstanding, principal);
}
