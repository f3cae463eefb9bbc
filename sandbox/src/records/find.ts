import { shiftMonth } from '@csf/contract/time/seoul';
import { z } from 'zod';
import { randomFrom } from '../core/random';
import { readTraits, type Person } from '../people/person';
import { recordKind, type Payment, type RecordContents, type RecordKind } from './document';

const absence = z.enum(['dependant', 'not_enrolled', 'other_name', 'budget_carrier', 'no_income']);
export type Absence = z.output<typeof absence>;

/** Months count back from the day when the person was first seen, so a record grows with the clock. */
const recordChoices = z
  .strictObject({
    absent: absence,
    months: z.int().min(0).max(720),
    lateMonthsAgo: z.int().min(-120).max(720),
  })
  .partial();
export const recordsTraits = z.partialRecord(recordKind, recordChoices);

type Finding = { record: RecordContents } | { absent: Absence };
type PaymentKind = Exclude<RecordKind, 'income'>;

/** The member's own share of a month's pay. */
const PREMIUM_RATES = { health_insurance: 0.036, pension: 0.0475 };
const INCOME_PROOF_DAY = '05-01';

function absenceInLife({ life, subscriber }: Person, kind: RecordKind): Absence | undefined {
  if (kind === 'telecom') return subscriber ? 'other_name' : undefined;
  if (life.annualIncome > 0) return undefined;
  return ({ health_insurance: 'dependant', pension: 'not_enrolled', income: 'no_income' } as const)[
    kind
  ];
}

function firstMonthInLife(person: Person, kind: PaymentKind): string {
  if (kind !== 'telecom') return person.life.job.since.slice(0, 7);
  return shiftMonth(person.since.slice(0, 7), -randomFrom(person.seed, 'line').int(18, 90));
}

function amountDue(person: Person, kind: PaymentKind, month: string): number {
  if (kind === 'telecom') return randomFrom(person.seed, 'bill', month).stepped(45_000, 89_000, 10);
  return Math.floor(((person.life.annualIncome / 12) * PREMIUM_RATES[kind]) / 10) * 10;
}

function findIncome(person: Person, today: string): Finding {
  const year = Number(today.slice(0, 4)) - (today.slice(5) >= INCOME_PROOF_DAY ? 1 : 2);
  if (Number(person.life.job.since.slice(0, 4)) > year) return { absent: 'no_income' };
  const income = { year, amount: person.life.annualIncome };
  return { record: { kind: 'income', ci: person.ci, payments: [], income } };
}

/** What the issuer holds on a day. A month is on record once it has ended. */
export function findRecord(
  person: Person,
  kind: RecordKind,
  today: string,
  months: number,
): Finding {
  const chosen = readTraits(person, 'records', recordsTraits)[kind] ?? {};
  const absent = chosen.absent ?? absenceInLife(person, kind);
  if (absent) return { absent };
  if (kind === 'income') return findIncome(person, today);

  const monthsAgo = (count: number): string => shiftMonth(person.since.slice(0, 7), -count);
  const first =
    chosen.months === undefined ? firstMonthInLife(person, kind) : monthsAgo(chosen.months);
  const late = chosen.lateMonthsAgo === undefined ? null : monthsAgo(chosen.lateMonthsAgo);
  const payments = Array.from({ length: months }, (_, index) =>
    shiftMonth(today.slice(0, 7), index - months),
  )
    .filter((month) => month >= first)
    .map((month): Payment => ({
      month,
      amount: amountDue(person, kind, month),
      on_time: month !== late,
    }));
  return { record: { kind, ci: person.ci, payments, income: null } };
}
