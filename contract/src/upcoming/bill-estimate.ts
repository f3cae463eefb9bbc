import type { Billing } from '../ledger/bills';
import type { Period } from '../ledger/entries';
import { lengthOf } from '../ledger/periods';
import { sumOf, total } from '../sums';
import { addDays, addMonths, daysBetween } from '../time/seoul';
import { median } from './figures';
import type { Habits } from './habits';
import { type Held, knownDaysOf } from './held';
import type { Payment } from './payees';
import type { UpcomingItem } from './schemas';

/** Issuers close a bill 12 to 15 days before it is due: the one for the 14th is the month before. */
export const CLOSES_DAYS_BEFORE = 14;

function chargedIn(charges: Record<string, number>, { from, to }: Period): number {
  return total(Object.entries(charges).map(([day, won]) => (from <= day && day <= to ? won : 0)));
}

/** What is known of the period, and the card's usual day for each that is not. */
function expectedCharges(charges: Record<string, number>, known: Period, billed: Period): number {
  const seen = {
    from: known.from > billed.from ? known.from : billed.from,
    to: known.to < billed.to ? known.to : billed.to,
  };
  const usualDay = chargedIn(charges, known) / lengthOf(known);
  return chargedIn(charges, billed) + usualDay * (lengthOf(billed) - lengthOf(seen));
}

/** Instalments of purchases from before the history that was read, and the issuer's loans. */
function carriedOver(billing: Billing | undefined, scheduled: string, readFrom: string): number {
  const latest = billing?.bills.findLast(({ isIssued }) => isIssued);
  if (!billing || !latest) return 0;
  const monthsOn = Math.round(daysBetween(latest.dueDate, scheduled) / 30);
  const running = billing.instalments.filter(
    ({ boughtOn, monthsLeft }) => boughtOn < readFrom && monthsLeft >= monthsOn,
  );
  return sumOf(running, ({ monthly }) => monthly) + latest.forLoans;
}

export interface BillEvidence {
  cards: Held[];
  billing: Billing | undefined;
  /** What the member's accounts paid to the issuer, newest first. */
  paid: Payment[];
}

/** A bill that the issuer has not given: from its purchases, or else from the bills before it. */
export function estimateBill(
  { charges }: Habits,
  { cards, billing, paid }: BillEvidence,
  scheduled: string,
): Pick<UpcomingItem, 'amount' | 'basis'> {
  const billed = {
    from: addDays(addMonths(scheduled, -1), 1 - CLOSES_DAYS_BEFORE),
    to: addDays(scheduled, -CLOSES_DAYS_BEFORE),
  };
  const read = cards.flatMap((card) => {
    const known = knownDaysOf(card);
    return known ? { known, charges: charges[card.id] ?? {} } : [];
  });
  const isBegun = read.some(({ known }) => known.to >= billed.from);
  if (paid.length > 0 && !isBegun && !billing?.isConsented)
    return { amount: median(paid.slice(0, 3).map(({ amount }) => amount)), basis: 'history' };
  const readFrom = read.map(({ known }) => known.from).sort()[0];
  if (!readFrom) return { amount: null, basis: 'unknown' };
  const bought = sumOf(read, (card) => expectedCharges(card.charges, card.known, billed));
  const amount = Math.round(bought) + carriedOver(billing, scheduled, readFrom);
  return { amount: Math.max(0, amount), basis: 'purchases' };
}
