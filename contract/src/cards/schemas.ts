import { z } from 'zod';
import { freshness } from '../freshness/schemas';
import { typedAmount } from '../input/amount';
import { linkStatus } from '../links/schemas';
import { day, id, instant, month, pageOf, won } from '../route';
import { CATEGORIES } from './categories';
import { MAX_MONTHLY_TARGET } from './spending';

export const category = z.enum(CATEGORIES);

export const categoryAmount = z.object({ category, amount: won });

/** How much of the cards' history the figures rest on. `partial`: some could not be fetched. */
export const coverage = z.enum(['complete', 'fetching', 'partial']);
export type Coverage = z.output<typeof coverage>;

/** A card, or an account whose file shows debit purchases. */
export const card = z.object({
  id,
  /** Null for a card that is known only from files. */
  linkId: id.nullable(),
  linkStatus: linkStatus.nullable(),
  institutionId: z.string().nullable(),
  /** Empty where no source names the issuer. */
  institutionName: z.string(),
  name: z.string(),
  maskedNumber: z.string(),
  kind: z.enum(['credit', 'debit']),
  /** Closed, or no longer shared. It is listed for the months of its use, and takes no target. */
  closed: z.boolean(),
  /** Two or more cards were taken for this one. `DELETE /accounts/:id/pairing` takes them apart. */
  isJoined: z.boolean().optional(),
  monthlyTarget: won.nullable(),
  /** Approvals less cancellations and refunds, in the month asked for. */
  spent: won,
  /** Whole percent of the target, which can pass 100. Null without a target. */
  progress: z.int().nullable(),
  /** The stretches of days whose purchases are known. Outside them `spent` says nothing. */
  covered: z.array(z.object({ from: day, to: day })),
  freshness,
});
export type Card = z.output<typeof card>;

export const monthOfCards = pageOf(card).extend({
  month,
  /** The months that can be asked for run from `firstMonth` to `currentMonth`. */
  firstMonth: month,
  currentMonth: month,
  spent: won,
  categories: z.array(categoryAmount),
  coverage,
});
export type MonthOfCards = z.output<typeof monthOfCards>;

export const cardTransaction = z.object({
  id: z.string(),
  cardId: id,
  /** When the purchase was approved. A later refund lowers this row and adds none. */
  postedAt: instant,
  /** False where a file gives only the day. `postedAt` is then Seoul's midnight. */
  hasTime: z.boolean(),
  amount: won,
  /** As first approved, before any cancellation, refund or correction. */
  originalAmount: won,
  /** `refund` is money back for a purchase that no source shows, and its amount is negative. */
  status: z.enum(['approved', 'cancelled', 'corrected', 'partly_refunded', 'refund']),
  /** For a purchase abroad, whose `amount` is 0 until the issuer fixes it in won. */
  foreign: z.object({ currency: z.string(), amount: z.number() }).nullable(),
  /** Null without the member's consent to merchant names. */
  merchant: z.string().nullable(),
  category,
  /** For `GET /transactions/:id`. */
  transactionId: z.string().optional(),
});
export type CardTransaction = z.output<typeof cardTransaction>;

const monthlyTarget = typedAmount({
  min: 1,
  max: MAX_MONTHLY_TARGET,
  outOfRange: 'target_out_of_range',
});

/** Null removes the target. */
export const targetChange = z.object({ monthlyTarget: monthlyTarget.nullable() });
