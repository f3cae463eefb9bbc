import { z } from 'zod';
import { day, id, instant, won } from '../route';

/** `property` is a home or a 전세 deposit. */
export const accountKind = z.enum([
  'deposit',
  'savings',
  'investment',
  'property',
  'other',
  'loan',
]);
export type AccountKind = z.output<typeof accountKind>;

/** What the account is to its holder, which the standard's type codes do not say. */
export const accountProduct = z.enum([
  'checking',
  'parking',
  'coin_box',
  'group',
  'foreign_currency',
  'overdraft',
  'time_deposit',
  'instalment_savings',
  'weekly_savings',
  'housing_subscription',
  'loan',
  'other',
]);
export type AccountProduct = z.output<typeof accountProduct>;

/**
 * `failed` keeps the last good figures and counts in the totals. `closed` and `not_consented`
 * keep their history and count for nothing.
 */
export const accountState = z.enum(['active', 'failed', 'closed', 'not_consented']);
export type AccountState = z.output<typeof accountState>;

export const historyProgress = z.object({
  /** `over_limit`: the link holds as many transactions as it may. */
  status: z.enum(['waiting', 'fetching', 'complete', 'failed', 'over_limit']),
  /** The share of the period that is stored, 0 to 100. */
  percent: z.int(),
  transactionCount: z.int(),
});
export type HistoryProgress = z.output<typeof historyProgress>;

export const account = z.object({
  id,
  linkId: id,
  institutionId: z.string(),
  /** An overdraft is a loan while it is drawn, and a deposit otherwise. */
  kind: accountKind,
  product: accountProduct,
  name: z.string(),
  maskedNumber: z.string(),
  /** Won held, or for a loan the won owed, as a positive number. */
  balance: won,
  /** Never converted, and never part of a won total. */
  foreignBalances: z.array(z.object({ currency: z.string(), amount: z.number() })),
  /** Percent a year. */
  rate: z.number().nullable(),
  openedOn: day.nullable(),
  maturesOn: day.nullable(),
  /** For a loan or an overdraft, whose `principal` is its limit. */
  debt: z.object({ principal: won, outstanding: won, nextDueDate: day.nullable() }).nullable(),
  /** Payments made into a savings plan, of how many. */
  instalments: z.object({ paid: z.int(), total: z.int() }).nullable(),
  /** Left out of the totals by the member. */
  excluded: z.boolean(),
  state: accountState,
  history: historyProgress,
});
export type Account = z.output<typeof account>;

export const accountTransaction = z.object({
  id: z.string(),
  accountId: id,
  postedAt: instant,
  /** False where the bank gives only the day. `postedAt` is then Seoul's midnight. */
  hasTime: z.boolean(),
  type: z.enum([
    'opening',
    'deposit',
    'withdrawal',
    'correction',
    'drawdown',
    'repayment',
    'other',
  ]),
  currency: z.string(),
  /** Positive for money that came to the member. Whole for won. */
  amount: z.number(),
  /** The balance afterwards. For a loan, what is still owed. */
  balance: z.number(),
  /** The part of a loan repayment that was interest. */
  interest: z.number().nullable(),
  /** Null without the member's consent to memos. */
  memo: z.string().nullable(),
  channel: z.string().nullable(),
});
export type AccountTransaction = z.output<typeof accountTransaction>;
