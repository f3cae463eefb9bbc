import { z } from 'zod';
import { freshness, sourceKind } from '../freshness/schemas';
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
const accountProduct = z.enum([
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
const accountState = z.enum(['active', 'failed', 'closed', 'not_consented']);
export type AccountState = z.output<typeof accountState>;

const historyProgress = z.object({
  /** `over_limit`: the link holds as many transactions as it may. */
  status: z.enum(['waiting', 'fetching', 'complete', 'failed', 'over_limit']),
  /** The share of the period that is stored, 0 to 100. */
  percent: z.int(),
  transactionCount: z.int(),
});
export type HistoryProgress = z.output<typeof historyProgress>;

export const account = z.object({
  id,
  /** Null for an account that is known only from files or typed. */
  linkId: id.nullable(),
  institutionId: z.string().nullable(),
  /** An overdraft is a loan while it is drawn, and a deposit otherwise. */
  kind: accountKind,
  product: accountProduct,
  name: z.string(),
  maskedNumber: z.string(),
  /** Won held, or for a loan the won owed, as a positive number. Null while no source has given it. */
  balance: won.nullable(),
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
  /** The stretches of days whose transactions are known, oldest first. */
  covered: z.array(z.object({ from: day, to: day })),
  /** Within those, where a file's balances show rows to be missing that no other source gives. */
  holes: z.array(z.object({ from: day, to: day })).optional(),
  /** Another app's newer export no longer lists it. It counts until the member leaves it out. */
  isUnlisted: z.boolean().optional(),
  /** Two or more accounts were taken for this one, and can be taken apart. */
  isJoined: z.boolean().optional(),
  /** Each link, import and typed entry that tells of it. */
  sources: z.array(z.object({ id, kind: sourceKind })),
  /** Of the balance, which is the newest source's. */
  freshness,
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
  /** The balance afterwards. For a loan, what is still owed. Null where a file gives none. */
  balance: z.number().nullable(),
  /** The part of a loan repayment that was interest. */
  interest: z.number().nullable(),
  /** Null without the member's consent to memos. */
  memo: z.string().nullable(),
  /** What the member wrote beside it at its source. */
  note: z.string().nullable(),
  channel: z.string().nullable(),
  /** For `GET /transactions/:id`. */
  transactionId: z.string().optional(),
});
export type AccountTransaction = z.output<typeof accountTransaction>;

const pairingSide = account
  .pick({ id: true, institutionId: true, name: true, maskedNumber: true, balance: true })
  .extend({ type: z.enum(['account', 'card']), source: sourceKind, asOf: instant.nullable() });
export type PairingSide = z.output<typeof pairingSide>;

/** Two accounts, or two cards, that may be one. Both count until the member answers. */
export const pairingQuestion = z.object({ first: pairingSide, second: pairingSide });
export type PairingQuestion = z.output<typeof pairingQuestion>;

export const pairingAnswer = z.object({ firstId: id, secondId: id, isSame: z.boolean() });
export type PairingAnswer = z.output<typeof pairingAnswer>;
