import { z } from 'zod';
import { account } from '../accounts/schemas';
import { freshness } from '../freshness/schemas';
import { loan } from '../loans/schemas';
import { day, id, won } from '../route';

const upcomingItem = z.object({
  /** Of the issuer's bill, the loan or the regular payment, and so the same in every month. */
  id,
  kind: z.enum(['card_bill', 'loan', 'recurring']),
  name: z.string(),
  institutionId: z.string().nullable(),
  /** The day on which the money moves, after any holiday. */
  date: day,
  /** Null where nothing tells how much. */
  amount: won.nullable(),
  isEstimate: z.boolean(),
  /** What the amount rests on. `interest_only` is the least that it can be. */
  basis: z.enum(['issuer', 'typed', 'terms', 'purchases', 'history', 'interest_only', 'unknown']),
  /** The account that pays or receives it, if that is known. */
  accountId: id.nullable(),
  /** It goes to another of the member's accounts, and is not spending. */
  isOwnTransfer: z.boolean(),
  /** The day of the month that it repeats on, where the member may correct that. */
  dayOfMonth: z.int().nullable(),
});
export type UpcomingItem = z.output<typeof upcomingItem>;

const accountLabel = account.pick({
  id: true,
  name: true,
  institutionId: true,
  maskedNumber: true,
});
export type AccountLabel = z.output<typeof accountLabel>;

export const shortfall = z.object({
  accountId: id,
  /** It may have passed, when the balance was read before it. */
  date: day,
  /** What must be added by then, once the account's earlier shortfalls are covered. */
  amount: won,
  /** Another account that could spare it without running short itself. */
  coverAccountId: id.nullable(),
});
export type Shortfall = z.output<typeof shortfall>;

export const payingAccount = accountLabel.extend({
  /** Below zero for a drawn overdraft. */
  balance: won.nullable(),
  /** The least that it will hold. Null when the balance is unknown or too old to project from. */
  lowest: z.object({ date: day, balance: won }).nullable(),
  /** What usually leaves it in a day besides the items, which the projection allows for. */
  dailySpending: won,
  freshness,
});
export type PayingAccount = z.output<typeof payingAccount>;

export const lateness = z.object({
  businessDays: z.int(),
  days: z.int(),
  /**
   * Other lenders may hear of it from the fifth business day (`shared`). The routes of debt
   * adjustment change at 31 days (`month`) and at 90 (`long`).
   */
  stage: z.enum(['early', 'last_day', 'shared', 'month', 'long']),
  /** The last business day before the next stage. */
  payBy: day.nullable(),
});
export type Lateness = z.output<typeof lateness>;

const lateLoan = lateness.extend({
  loan,
  missedCount: z.int(),
  ...upcomingItem.pick({ amount: true, basis: true }).shape,
  coverAccountId: id.nullable(),
  /** 채무조정 요청권: the member may ask the lender itself. */
  canAskLender: z.boolean(),
});
export type LateLoan = z.output<typeof lateLoan>;

const itemLabel = upcomingItem.pick({ id: true, kind: true, name: true, institutionId: true });
export type ItemLabel = z.output<typeof itemLabel>;

export const upcoming = z.object({
  from: day,
  to: day,
  /** What will be paid, by date. */
  items: z.array(upcomingItem),
  /** Regular pay, by date. */
  income: z.array(upcomingItem),
  shortfalls: z.array(shortfall),
  /** Every account that can pay or cover. */
  accounts: z.array(payingAccount),
  late: z.array(lateLoan),
  /** Loans and cards whose due date no source gives. */
  undated: z.array(itemLabel),
  dismissed: z.array(itemLabel),
  /** Linked issuers whose bills and revolving balance a new consent would add. */
  withoutBills: z.array(z.string()),
  /** Of the loans, bills and histories that the items come from. */
  freshness,
  wantsTexts: z.boolean(),
});
export type Upcoming = z.output<typeof upcoming>;

/** An account's first shortfall, as Home tells it. */
export const shortfallAlert = shortfall.pick({ date: true, amount: true }).extend({
  account: accountLabel,
  cover: accountLabel.nullable(),
});
export type ShortfallAlert = z.output<typeof shortfallAlert>;
