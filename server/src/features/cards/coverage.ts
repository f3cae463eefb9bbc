import type { Coverage } from '@csf/contract/cards/schemas';
import type { Freshness } from '@csf/contract/freshness/schemas';
import type { Period } from '@csf/contract/ledger/entries';
import { mergeHoldings } from '@csf/contract/ledger/merge-holdings';
import { joinPeriods, withoutDays } from '@csf/contract/ledger/periods';
import type { LinkStatus } from '@csf/contract/links/schemas';
import { addDays, seoulDay } from '@csf/contract/time/seoul';
import {
  type Book,
  feedStatus,
  freshnessOf,
  type Ledger,
  linkedHolding,
  lostSourceGaps,
  spendersIn,
  wholeDaysOf,
} from '../ledger/service';

export function linkStatusOf({ sources }: Ledger, card: Book, now: Date): LinkStatus | null {
  const link = sources.get(linkedHolding(card)?.sourceId ?? '');
  return link ? feedStatus(link, now) : null;
}

/** Of its purchases, so a limit typed since then does not make them newer. */
export function purchasesFreshness(ledger: Ledger, card: Book, now: Date): Freshness {
  const [first, ...others] = card.holdings.filter(({ source }) => source !== 'typed');
  const told = first ? { ...card, ...mergeHoldings([first, ...others]) } : card;
  return freshnessOf(ledger, told, now);
}

function reachesToday({ state, needsSignIn }: Book['newest'], isLinkActive: boolean): boolean {
  return isLinkActive && !needsSignIn && state !== 'closed' && state !== 'failed';
}

/** The days of which anything is known. A working link is taken to reach today. */
export function coveredDays(ledger: Ledger, card: Book, now: Date): Period[] {
  const holding = linkedHolding(card);
  const isLinkActive = linkStatusOf(ledger, card, now) === 'active';
  const linked = holding && reachesToday(holding, isLinkActive) && holding.covered;
  return joinPeriods(linked ? [...card.covered, { ...linked, to: seoulDay(now) }] : card.covered);
}

/** A working link is taken to reach today. One that has stopped saw only part of its last day. */
function knownDays(card: Book, isLinkActive: boolean, today: string): Period[] {
  return joinPeriods(
    card.holdings.flatMap((holding) => {
      const { source, state, asOf, covered, history } = holding;
      if (holding.holes || history.status !== 'complete') return [];
      if (source !== 'link') return wholeDaysOf(holding);
      const goesOn = reachesToday(holding, isLinkActive);
      const read = covered
        ? withoutDays(
            { ...covered, to: goesOn ? today : addDays(covered.to, -1) },
            holding.lostDays,
          )
        : [];
      // An issuer tells nothing of a closed card, so its last days of use stay unread.
      const closed = state === 'closed' && asOf ? [addDays(seoulDay(asOf), 1)] : [];
      return [...read, ...closed.map((from) => ({ from, to: from > today ? from : today }))];
    }),
  );
}

/** Whether every card's purchases are known for all of these days that have come. */
export function coverageOf(
  ledger: Ledger,
  { from, to }: Period,
  now: Date,
  books = spendersIn(ledger),
): Coverage {
  const today = seoulDay(now);
  const coverages = books.map((card): Coverage => {
    const isLinkActive = linkStatusOf(ledger, card, now) === 'active';
    const status = linkedHolding(card)?.history.status;
    if (isLinkActive && (status === 'waiting' || status === 'fetching')) return 'fetching';
    // A card that the member never shared, or closed before the link, is not theirs to miss.
    if (card.covered.length === 0 && !card.newest.asOf && status === 'complete') return 'complete';
    const isWhole = knownDays(card, isLinkActive, today).some(
      (known) => known.from <= from && known.to >= (to < today ? to : today),
    );
    return isWhole ? 'complete' : 'partial';
  });
  if (coverages.includes('fetching')) return 'fetching';
  const isShort = coverages.includes('partial') || lostSourceGaps(ledger).length > 0;
  return isShort ? 'partial' : 'complete';
}

/** Known days do not make a whole sum while a purchase abroad has no won amount. */
export function coverageOfSum(
  ofDays: Coverage,
  months: readonly { awaitsWon: boolean }[],
): Coverage {
  return ofDays === 'complete' && months.some(({ awaitsWon }) => awaitsWon) ? 'partial' : ofDays;
}
