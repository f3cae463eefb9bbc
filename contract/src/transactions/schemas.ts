import { z } from 'zod';
import { accountTransaction } from '../accounts/schemas';
import { cardTransaction, category, coverage } from '../cards/schemas';
import { freshness } from '../freshness/schemas';
import { typedAmount } from '../input/amount';
import { orBlank } from '../input/blank';
import { typedDay } from '../input/day';
import { ROLES } from '../ledger/lines';
import { id, month, won } from '../route';
import { EDIT_SCOPES } from './category-edits';

export const MAX_SEARCH_LENGTH = 100;

const bound = typedAmount({ min: 0, max: Number.MAX_SAFE_INTEGER });

export const searchFilter = z.object({
  /** Text, initial consonants, an amount or a day. Of several words, each must match. */
  q: z.string().max(MAX_SEARCH_LENGTH).optional(),
  from: typedDay.optional(),
  to: typedDay.optional(),
  /** Of the amount without its sign. */
  minAmount: bound.optional(),
  maxAmount: bound.optional(),
});
export type SearchFilter = z.output<typeof searchFilter>;

/** The field of a range that ends before it starts. */
export function reversedEnd({
  from,
  to,
  minAmount = 0,
  maxAmount = Infinity,
}: SearchFilter): 'to' | 'maxAmount' | undefined {
  if (from && to && from > to) return 'to';
  return minAmount > maxAmount ? 'maxAmount' : undefined;
}

/** The same bounds as a form holds them, where a blank is none. */
export const searchRange = z
  .object({
    from: orBlank(typedDay),
    to: orBlank(typedDay),
    minAmount: orBlank(bound),
    maxAmount: orBlank(bound),
  })
  .transform(({ from, to, minAmount, maxAmount }, context) => {
    const range = {
      from: from ?? undefined,
      to: to ?? undefined,
      minAmount: minAmount ?? undefined,
      maxAmount: maxAmount ?? undefined,
    };
    const field = reversedEnd(range);
    if (field) context.addIssue({ code: 'custom', path: [field], message: 'range_reversed' });
    return range;
  });

const held = z.object({
  id,
  type: z.enum(['account', 'card']),
  name: z.string(),
  maskedNumber: z.string(),
  institutionId: z.string().nullable(),
});

/** `amount` is positive for money that came to the member, and is as charged, before any refund. */
export const transaction = accountTransaction.omit({ transactionId: true }).extend({
  account: held,
  role: z.enum(ROLES),
  /** Null for what is not a purchase. */
  category: category.nullable(),
  /** Set where the category is the member's own. */
  categoryScope: z.enum(EDIT_SCOPES).nullable(),
  /** Its `amount` is the net won spent. */
  purchase: cardTransaction
    .pick({ amount: true, originalAmount: true, status: true, foreign: true })
    .extend({ instalments: z.int().nullable() })
    .nullable(),
  /** For a debit purchase, the account that shows it too. `balance` is that account's. */
  paidFrom: held.nullable(),
  reference: z.string().nullable(),
  counterparty: z.string().nullable(),
});
export type Transaction = z.output<typeof transaction>;

/** A null category takes back the edit that is in force. */
export const categoryChange = z.object({
  category: category.nullable(),
  scope: z.enum(EDIT_SCOPES).default('once'),
});
export type CategoryChange = z.output<typeof categoryChange>;

/** A sum is null where no source tells of the month. Own transfers and card bills are in none. */
const monthFlow = z.object({
  month,
  moneyIn: won.nullable(),
  /** Card purchases on the day that they were made, and all else that left an account. */
  moneyOut: won.nullable(),
  /** The part of `moneyOut` that went to the payments that are regular now. */
  regular: won.nullable(),
  /** Bills of cards whose purchases are not known, which `moneyOut` therefore lacks. */
  unknownCardBills: won,
  coverage,
  isOver: z.boolean(),
});
export type MonthFlow = z.output<typeof monthFlow>;

export const monthFlows = z.object({
  current: monthFlow,
  previous: monthFlow,
  /** The months worth asking for run from `firstMonth` to `currentMonth`. */
  firstMonth: month,
  currentMonth: month,
  freshness,
});
export type MonthFlows = z.output<typeof monthFlows>;

export const netWorthTrend = z.object({
  /** Oldest first: each month's end, and last, now. Null where the balances are not known. */
  months: z.array(z.object({ month, netWorth: won.nullable() })),
  /** What today's net worth holds and the trend does not. A debt's amount is negative. */
  leftOut: z.array(z.object({ id, name: z.string(), amount: won.nullable() })),
  /** Of the open accounts that the trend sums. */
  freshness,
});
export type NetWorthTrend = z.output<typeof netWorthTrend>;
