import { sumOf } from '@csf/contract/sums';
import { daysBetween } from '@csf/contract/time/seoul';
import { findInstitution } from '@csf/contract/institutions/directory';
import { z } from 'zod';
import { randomFrom } from '../core/random';
import { monthsBetween } from '../life/age';
import { reportedUse } from '../life/cards';
import type { Arrear, Life, LifeLoan } from '../life/life';
import { isUnpaidOn, loanOn } from '../life/loans';
import type { Person } from '../people/person';

export const bureauName = z.enum(['KCB', 'NICE']);
export type BureauName = z.output<typeof bureauName>;

/**
 * The points that each factor can give, from the weights that the bureaus publish. The rest of the
 * 1,000 is for non-financial records. How a factor is earned is this simulation's own invention.
 */
const WEIGHTS = {
  KCB: { repayment: 210, debt: 240, length: 90, kinds: 380 },
  NICE: { repayment: 284, debt: 245, length: 123, kinds: 275 },
};

/** Whole points, so that the differences between two days add up to the score's movement. */
export type Factors = Record<
  'payments' | 'arrears' | 'cardUse' | 'loans' | 'length' | 'kinds' | 'costlyLoans',
  number
>;

/** Lenders share an arrear only after five business days. */
const SHARED_AFTER_DAYS = 7;
const LONG_ARREAR_DAYS = 90;
const COSTLY_RATE = 11;
const SECURED_KINDS = new Set(['mortgage', 'jeonse', 'deposit_secured']);

function upToOne(share: number): number {
  return Math.min(1, Math.max(0, share));
}

/** From 0 to 1.5. It fades over three years once paid, or five after a long arrear. */
function severityOf(arrear: Arrear, day: string): number {
  const paidOn = isUnpaidOn(arrear, day) ? null : arrear.until;
  const days = daysBetween(arrear.from, paidOn ?? day);
  if (day < arrear.from || days < SHARED_AFTER_DAYS) return 0;
  const isLong = days >= LONG_ARREAR_DAYS;
  const severity = isLong ? 1.5 : 0.4 + (0.5 * days) / LONG_ARREAR_DAYS;
  if (paidOn === null) return severity;
  return 0.6 * severity * upToOne(1 - monthsBetween(paidOn, day) / (isLong ? 60 : 36));
}

/** Last month's statements against the limits. */
function cardUseShare(life: Life, day: string): number {
  const cards = life.cards.filter((card) => card.openedOn <= day);
  const limit = sumOf(cards, (card) => card.limit);
  const used = sumOf(cards, (card) => reportedUse(card, day));
  return limit === 0 ? 0 : used / limit;
}

/** Debt against income, where a secured loan counts for a tenth. */
function debtShare(life: Life, day: string): number {
  const debt = sumOf(
    life.loans,
    (loan) => loanOn(loan, day).outstanding * (SECURED_KINDS.has(loan.kind) ? 0.1 : 1),
  );
  return upToOne(debt / (1.5 * Math.max(life.annualIncome, 12_000_000)));
}

function isCostly(loan: LifeLoan): boolean {
  const isSavingsBank = findInstitution(loan.institutionId)?.kind === 'savings_bank';
  return (
    loan.kind === 'card_loan' ||
    loan.rate >= COSTLY_RATE ||
    (isSavingsBank && loan.kind !== 'policy')
  );
}

export function factorsOn(person: Person, day: string, bureau: BureauName): Factors {
  const { life } = person;
  const weights = WEIGHTS[bureau];
  const months = Math.max(0, monthsBetween(life.creditSince ?? day, day));
  const arrears = life.loans.flatMap((loan) => loan.arrears);
  const severity = sumOf(arrears, (arrear) => severityOf(arrear, day));
  const costlyCount = life.loans.filter((loan) => isCostly(loan) && loanOn(loan, day).open).length;
  // The habits that a real file shows and a simulated life does not.
  const habits = randomFrom(person.seed, 'habits').int(78, 100) / 100;

  return {
    payments: Math.round(weights.repayment * (0.7 + 0.3 * upToOne(months / 72))),
    arrears: -Math.round(weights.repayment * Math.min(2, severity)),
    cardUse: Math.round(weights.debt * 0.4 * (1 - upToOne(cardUseShare(life, day)))),
    loans: Math.round(weights.debt * 0.6 * (1 - debtShare(life, day))),
    length: Math.round(weights.length * (0.3 + 0.7 * upToOne(months / 120))),
    kinds: Math.round(weights.kinds * (life.creditSince === null ? 0.75 : habits)),
    costlyLoans: -Math.round(weights.kinds * Math.min(0.4, 0.15 * costlyCount)),
  };
}
