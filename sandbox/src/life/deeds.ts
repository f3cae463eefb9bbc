import { sumOf } from '@csf/contract/sums';
import { addDays } from '@csf/contract/time/seoul';
import { z } from 'zod';
import { randomFrom } from '../core/random';
import { reportedUse } from './cards';
import { institutionName } from './institutions';
import type { Life, LifeLoan } from './life';
import { isUnpaidOn, loanOn } from './loans';

const won = z.int().min(0).max(100_000_000_000);
const lender = z.enum(['bank', 'savings_bank', 'card', 'lender']);
const rate = z.number().min(0).max(100);

/** A loan, by what a soft inquiry says of it. */
const filedLoan = z.object({
  institution: z.string().max(200),
  principal: won,
  start_date: z.iso.date().nullable(),
});

/** Something that a person does about their credit. */
export const deed = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('clear_arrears'), loan: filedLoan }),
  z.object({ kind: z.literal('repay_loan'), loan: filedLoan, amount: won }),
  z.object({
    kind: z.literal('move_loan'),
    loan: filedLoan,
    amount: won,
    lender,
    rate: rate.nullable(),
  }),
  z.object({ kind: z.literal('new_loan'), amount: won, lender, rate }),
  z.object({ kind: z.literal('card_use'), amount: won }),
  z.object({ kind: z.literal('miss_payment'), days: z.int().min(1).max(3650) }),
]);
export type Deed = z.output<typeof deed>;
export type DatedDeed = Deed & { day: string };

const LENDERS = {
  bank: { institutionId: 'kakaobank', kind: 'credit', name: '신용대출', rate: 6.5 },
  savings_bank: { institutionId: 'sbi-savings-bank', kind: 'credit', name: '신용대출', rate: 13 },
  card: { institutionId: 'shinhan-card', kind: 'card_loan', name: '장기카드대출', rate: 15 },
  lender: { institutionId: 'hyundai-capital', kind: 'credit', name: '신용대출', rate: 12 },
} as const;
const UNPAID_BILL = 300_000;

function newLoan(life: Life, from: keyof typeof LENDERS, amount: number, day: string): LifeLoan {
  return {
    ...LENDERS[from],
    reference: `4${randomFrom(day, amount, life.annualIncome, life.loans.length).digits(12)}`,
    principal: amount,
    drawn: amount,
    startDate: day,
    months: 36,
    method: 'equal_payment',
    arrears: [],
  };
}

export function findFiled(
  life: Life,
  filed: z.output<typeof filedLoan>,
  day: string,
): LifeLoan | undefined {
  const alike = life.loans.filter(
    (loan) =>
      institutionName(loan.institutionId) === filed.institution &&
      loan.principal === filed.principal &&
      loan.startDate === filed.start_date &&
      loanOn(loan, day).open,
  );
  return alike.find((loan) => loanOn(loan, day).daysPastDue > 0) ?? alike[0];
}

function caughtUp(loan: LifeLoan, day: string): LifeLoan {
  const arrears = loan.arrears.map((each) =>
    isUnpaidOn(each, day) ? { ...each, until: day } : each,
  );
  return { ...loan, arrears };
}

function prepaid(loan: LifeLoan, amount: number, day: string): LifeLoan {
  return { ...caughtUp(loan, day), prepayments: [...(loan.prepayments ?? []), { day, amount }] };
}

function withCardUse(life: Life, amount: number, day: string): Life {
  const used = sumOf(life.cards, (card) => reportedUse(card, day));
  const limit = sumOf(life.cards, (card) => card.limit);
  const cards = life.cards.map((card) => {
    const share = amount < used ? reportedUse(card, day) / used : card.limit / Math.max(1, limit);
    return { ...card, heldAt: [...(card.heldAt ?? []), { day, used: Math.floor(amount * share) }] };
  });
  return { ...life, cards };
}

/** Someone with no loan to miss a payment on leaves a card bill unpaid. */
function withMissedPayment(life: Life, days: number, day: string): Life {
  const from = addDays(day, -days);
  const open = life.loans.find((loan) => loanOn(loan, day).open && loan.startDate < from);
  const late = open ?? {
    ...newLoan(life, 'bank', UNPAID_BILL, addDays(from, -30)),
    name: '카드 대금',
  };
  const arrears = [...late.arrears, { from, until: null }];
  return { ...life, loans: [...life.loans.filter((loan) => loan !== late), { ...late, arrears }] };
}

function after(life: Life, done: DatedDeed): Life {
  const { day } = done;
  const named = 'loan' in done ? findFiled(life, done.loan, day) : undefined;
  const changing = (change: (loan: LifeLoan) => LifeLoan): LifeLoan[] =>
    life.loans.map((loan) => (loan === named ? change(loan) : loan));
  const borrowed = (
    from: keyof typeof LENDERS,
    amount: number,
    given: number | null,
  ): LifeLoan => ({
    ...newLoan(life, from, amount, day),
    rate: given ?? LENDERS[from].rate,
  });
  switch (done.kind) {
    case 'clear_arrears':
      return { ...life, loans: changing((loan) => caughtUp(loan, day)) };
    case 'repay_loan':
      return { ...life, loans: changing((loan) => prepaid(loan, done.amount, day)) };
    case 'move_loan': {
      const loans = changing((loan) => prepaid(loan, done.amount, day));
      return { ...life, loans: [...loans, borrowed(done.lender, done.amount, done.rate)] };
    }
    case 'new_loan':
      return { ...life, loans: [...life.loans, borrowed(done.lender, done.amount, done.rate)] };
    case 'card_use':
      return withCardUse(life, done.amount, day);
    case 'miss_payment':
      return withMissedPayment(life, done.days, day);
  }
}

export function lifeAfter(life: Life, deeds: readonly DatedDeed[]): Life {
  return deeds.reduce(after, life);
}
