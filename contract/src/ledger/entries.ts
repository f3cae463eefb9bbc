import type { AccountTransaction } from '../accounts/schemas';

export const WON = 'KRW';

/** Whole won, or up to three decimals of another currency. */
export interface Money {
  currency: string;
  amount: number;
}

/** Seoul days, both ends included. */
export interface Period {
  from: string;
  to: string;
}

/** What a row was for, where its source says. Only a purchase is spending. */
export type Purpose = 'purchase' | 'income' | 'own_transfer' | 'card_bill';

/** One row of an account or a card, as one source told it. */
export interface Entry {
  day: string;
  /** `HH:mm:ss`, or `HH:mm` from a source that drops the seconds. */
  time?: string | undefined;
  /** The bank's own number for the row within its day, or a card's approval number. */
  reference?: string | undefined;
  type: AccountTransaction['type'];
  /** Other than won only while no won amount is known. */
  currency: string;
  /** Positive for money that came to the member, so a card's charge is negative. */
  amount: number;
  /** The balance afterwards. Missing is not zero. */
  balance?: number | undefined;
  interest?: number | undefined;
  /** The merchant, or whatever else the statement shows as the row's text. */
  memo?: string | undefined;
  /** What the member wrote beside the row at its source. */
  note?: string | undefined;
  /** The source's own word for the way that the money moved, such as 체크카드. */
  channel?: string | undefined;
  counterparty?: { name?: string; institution?: string; last4?: string } | undefined;
  /** A positive purchase is a refund. */
  purpose?: Purpose | undefined;
  /** The source's own category or 업종. */
  trade?: string | undefined;
  instalments?: number | undefined;
  /** What a purchase abroad cost there. */
  foreign?: Money | undefined;
  /** Listed by its source, and cancelled before any money moved. */
  isVoid?: true | undefined;
  /** Of a purchase: how much of it came back, on whatever day. */
  refunded?: number | undefined;
  /** Of a purchase whose price the issuer changed: what was first approved, signed like `amount`. */
  firstAmount?: number | undefined;
  /** Of a refund: it is counted in its purchase's `refunded`, and so not on its own day. */
  isSettled?: true | undefined;
}

/** `HH:mm:ss` for sorting, with zeros for what the source left out. */
export function clockOf({ time = '' }: Entry): string {
  return time + '00:00:00'.slice(time.length);
}
