import { z } from 'zod';

export const loanKind = z.enum([
  'credit',
  'overdraft',
  'mortgage',
  'jeonse',
  'card_loan',
  'auto',
  'student',
  'policy',
  'deposit_secured',
]);
export type LoanKind = z.output<typeof loanKind>;

export const repaymentMethod = z.enum(['equal_payment', 'equal_principal', 'bullet']);
export type RepaymentMethod = z.output<typeof repaymentMethod>;

export const jobKind = z.enum([
  'employee',
  'civil_servant',
  'self_employed',
  'freelancer',
  'student',
  'retired',
  'none',
]);
export type JobKind = z.output<typeof jobKind>;

export const housingKind = z.enum(['own', 'jeonse', 'monthly_rent', 'family']);
export type HousingKind = z.output<typeof housingKind>;

/** A missed payment: due on `from`, and paid on `until`, or not yet. */
export interface Arrear {
  from: string;
  until: string | null;
}

export interface LifeLoan {
  /** The loan's account number, which its lender and the bureau share. */
  reference: string;
  institutionId: string;
  name: string;
  kind: LoanKind;
  /** For an overdraft, its limit. */
  principal: number;
  /** Percent a year. */
  rate: number;
  startDate: string;
  months: number;
  method: RepaymentMethod;
  /** What a bullet loan or an overdraft owes until it matures. Otherwise the principal. */
  drawn: number;
  arrears: Arrear[];
  /** Principal repaid early, oldest first. */
  prepayments?: { day: string; amount: number }[];
}

export interface LifeCard {
  /** Sixteen digits, which its issuer and the bureau share. */
  reference: string;
  institutionId: string;
  name: string;
  limit: number;
  openedOn: string;
  /** A usual month's purchases. `cardUse` gives each month's own figure. */
  usualUse: number;
  /** What its holder keeps the billed figure at from a day on, by paying early. Oldest first. */
  heldAt?: { day: string; used: number }[];
}

/** What every outside party agrees on. Days are Seoul's, and money is whole won. */
export interface Life {
  annualIncome: number;
  job: { kind: JobKind; employer: string | null; since: string; payDay: number };
  housing: HousingKind;
  hasCar: boolean;
  /** Where the pay goes in and the bills go out. */
  mainBankId: string;
  /** The first credit dealing. Null for someone who has had none. */
  creditSince: string | null;
  /** Repaid ones too: `loanOn` tells how each stands on a day. */
  loans: LifeLoan[];
  /** Credit cards only. Debit cards are their banks' own business. */
  cards: LifeCard[];
}
