import { groupBy } from '../group-by';
import { type Entry, WON } from './entries';

/** An approval, or a later change to one, from an issuer that reports the two apart. */
export interface CardEvent {
  /** The day of this event, by which the issuer orders its rows. */
  day: string;
  time: string;
  type: 'approved' | 'cancelled' | 'corrected';
  approvalNumber: string;
  approvedOn: string;
  approvedTime: string;
  currency: string;
  /** Negative for an approval that gives money back. */
  amount: number;
  correctedAmount?: number | undefined;
  /** Abroad, where the issuer fixes it at approval. */
  wonAmount?: number | undefined;
  merchant?: string | undefined;
  instalments?: number | undefined;
  /** Marks a purchase abroad that was charged in won. */
  isAbroad?: true | undefined;
}

const THOUSANDTHS = 1000;

function purchaseKey(event: CardEvent): string {
  return `${event.approvedOn}T${event.approvedTime}.${event.approvalNumber}.${event.currency}`;
}

/** The merchant is left out, because it comes and goes with the member's consent. */
function eventKey(event: CardEvent): string {
  const { type, day, time, amount, correctedAmount } = event;
  return [purchaseKey(event), type, day, time, amount, correctedAmount].join('|');
}

export function isAbroad(event: CardEvent): boolean {
  return event.isAbroad ?? (event.currency !== WON || event.wonAmount !== undefined);
}

function approvalsOf(events: CardEvent[] = []): number {
  return events.filter(({ type }) => type === 'approved').length;
}

/**
 * Joins what the issuer has just said to what it said before. An event that was asked for and did
 * not come was withdrawn or restated, but for an approval in whose place a change is sent. Events
 * that look alike are counted, not merged, so real twins stay two and a row read twice stays one.
 */
export function mergeEvents(
  stored: CardEvent[],
  fetched: CardEvent[],
  wasAskedFor: (event: CardEvent) => boolean,
): CardEvent[] {
  if (stored.length === 0) return fetched;
  const standing = [...stored.filter((event) => !wasAskedFor(event)), ...fetched];
  const [before, after] = [groupBy(stored, purchaseKey), groupBy(standing, purchaseKey)];
  function isStoodInFor(event: CardEvent): boolean {
    const told = after.get(purchaseKey(event)) ?? [];
    const isChanged = told.length > approvalsOf(told);
    const isShort = approvalsOf(told) < approvalsOf(before.get(purchaseKey(event)));
    return event.type === 'approved' && isChanged && isShort;
  }

  const kept = stored.filter((event) => !wasAskedFor(event) || isStoodInFor(event));
  const merged = groupBy(kept, eventKey);
  for (const [key, alike] of groupBy(fetched, eventKey)) {
    if (alike.length >= (merged.get(key)?.length ?? 0)) merged.set(key, alike);
  }
  return [...merged.values()].flat();
}

interface Standing {
  original: CardEvent;
  /** In the charged currency. */
  net: number;
  /** The won that one unit of that currency cost. 0 where the issuer fixed no won amount. */
  wonRate: number;
  status: 'approved' | 'cancelled' | 'corrected' | 'partly_refunded';
}

function wonRateOf({ currency, wonAmount = 0 }: CardEvent, charged: number): number {
  if (currency === WON) return 1;
  return charged === 0 ? 0 : wonAmount / Math.abs(charged);
}

function applyChange(standing: Standing, change: CardEvent): void {
  if (change.type === 'corrected') {
    standing.net = change.correctedAmount ?? standing.net;
    standing.status = 'corrected';
    // The won amount of a correction is the corrected one.
    if (change.wonAmount !== undefined) standing.wonRate = wonRateOf(change, standing.net);
    return;
  }
  // A full cancellation may quote the first amount even after a correction raised it.
  const isFull = change.amount === Math.abs(standing.original.amount);
  const refunded = isFull ? standing.net : change.amount;
  standing.net = Math.max(0, Math.round((standing.net - refunded) * THOUSANDTHS) / THOUSANDTHS);
  standing.status = standing.net === 0 ? 'cancelled' : 'partly_refunded';
}

function unchanged(original: CardEvent): Standing {
  return {
    original,
    net: original.amount,
    wonRate: wonRateOf(original, original.amount),
    status: 'approved',
  };
}

function settle(events: CardEvent[]): Standing[] {
  const approvals = events.filter((event) => event.type === 'approved');
  const changes = events
    .filter((event) => event.type !== 'approved')
    .sort((first, second) =>
      `${first.day}${first.time}`.localeCompare(`${second.day}${second.time}`),
    );
  // Some issuers send a change in place of its approval and others beside it.
  const originals = approvals.length > 0 ? approvals : changes.slice(0, 1);
  const standings = originals.map(unchanged);
  for (const change of changes) {
    const open = standings.filter(({ status }) => status !== 'cancelled');
    const target = open.find(({ original }) => original.amount === change.amount) ?? open[0];
    if (target) applyChange(target, change);
  }
  return standings;
}

function toEntry({ original, net, wonRate, status }: Standing): Entry {
  const inWon = wonRate !== 0;
  const valueOf = (amount: number): number => (inWon ? Math.round(amount * wonRate) : amount);
  const [first, left] = [valueOf(original.amount), valueOf(net)];
  const isRefunded = status === 'cancelled' || status === 'partly_refunded';
  return {
    day: original.approvedOn,
    time: original.approvedTime,
    reference: original.approvalNumber || undefined,
    type: 'withdrawal',
    purpose: 'purchase',
    currency: inWon ? WON : original.currency,
    amount: 0 - (isRefunded ? first : left),
    refunded: isRefunded ? first - left : undefined,
    firstAmount: status === 'corrected' ? 0 - first : undefined,
    memo: original.merchant,
    instalments: original.instalments,
    foreign: original.currency === WON ? undefined : { currency: original.currency, amount: net },
  };
}

/** A row for each purchase, after every change to it. Most days hold none, and need no matching. */
export function entriesOfEvents(events: CardEvent[]): Entry[] {
  const standings = events.every(({ type }) => type === 'approved')
    ? events.map(unchanged)
    : [...groupBy(events, purchaseKey).values()].flatMap(settle);
  return standings.map(toEntry);
}
