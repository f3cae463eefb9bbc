import { groupBy } from '../group-by';
import { seoulInstant } from '../time/seoul';
import { type Money, WON } from './entries';

/** An approval, or a later change to one. */
export interface CardEvent {
  /** The day of this event, by which the issuer orders its rows. */
  day: string;
  time: string;
  type: 'approved' | 'cancelled' | 'corrected';
  approvalNumber: string;
  approvedOn: string;
  approvedTime: string;
  currency: string;
  amount: number;
  correctedAmount?: number | undefined;
  /** Abroad, where the issuer fixes it at approval. */
  wonAmount?: number | undefined;
  merchant?: string | undefined;
  instalments?: number | undefined;
}

/** A purchase after every cancellation, refund and correction of it. */
export interface Purchase {
  /** Unique among the card's purchases, and the same after every sync. */
  key: string;
  /** When it was approved. A later refund lowers this day's spending, not its own day's. */
  postedAt: string;
  /** Net won. Abroad it is 0 where the issuer fixed no won amount. */
  amount: number;
  originalAmount: number;
  status: 'approved' | 'cancelled' | 'corrected' | 'partly_refunded';
  merchant: string | null;
  instalments: number | null;
  foreign: Money | null;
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

/**
 * Adds what the issuer has just said to what it said before. Events that look alike are counted,
 * not merged, so real twins stay two and a row read twice stays one.
 */
export function mergeEvents(stored: CardEvent[], fetched: CardEvent[]): CardEvent[] {
  const merged = groupBy(stored, eventKey);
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
  status: Purchase['status'];
}

function wonRateOf({ currency, wonAmount = 0 }: CardEvent, charged: number): number {
  if (currency === WON) return 1;
  return charged === 0 ? 0 : wonAmount / charged;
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
  const refunded = change.amount === standing.original.amount ? standing.net : change.amount;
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

function toPurchase({ original, net, wonRate, status }: Standing, key: string): Purchase {
  return {
    key,
    postedAt: seoulInstant(original.approvedOn, original.approvedTime).toISOString(),
    amount: Math.round(net * wonRate),
    originalAmount: Math.round(original.amount * wonRate),
    status,
    merchant: original.merchant ?? null,
    instalments: original.instalments ?? null,
    foreign: original.currency === WON ? null : { currency: original.currency, amount: net },
  };
}

/** The amounts alone, for totals. Most days hold no change, and then there is nothing to match up. */
export function netAmountsOf(events: CardEvent[]): Pick<Purchase, 'merchant' | 'amount'>[] {
  const standings = events.every(({ type }) => type === 'approved')
    ? events.map(unchanged)
    : [...groupBy(events, purchaseKey).values()].flatMap(settle);
  return standings.map(({ original, net, wonRate }) => ({
    merchant: original.merchant ?? null,
    amount: Math.round(net * wonRate),
  }));
}

export function purchasesOf(events: CardEvent[]): Purchase[] {
  return [...groupBy(events, purchaseKey)].flatMap(([key, related]) =>
    settle(related).map((standing, twin) => toPurchase(standing, `${key}.${twin}`)),
  );
}
