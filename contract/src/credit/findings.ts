import type { HeldCard } from '../cards/held-card';
import { pairUp } from '../cards/pair-up';
import type { BureauLoan } from '../loans/schemas';
import { addDays, seoulDay } from '../time/seoul';
import { type Holding, holdingOf, mayStartTogether } from './holding';

/** What one bureau listed when it was read. */
export interface Listing {
  bureau: string;
  checkedAt: string;
  loans: BureauLoan[];
  cards: HeldCard[];
}

export interface Findings {
  newLoans: BureauLoan[];
  newCards: HeldCard[];
  newArrears: BureauLoan[];
}

type Listed = BureauLoan | HeldCard;

const LIKENESSES = [
  (first: Holding, second: Holding) =>
    first.since === second.since && first.amount === second.amount,
  (first: Holding, second: Holding) =>
    mayStartTogether(first, second) && first.amount === second.amount,
  mayStartTogether,
].map((isAlike) => (first: Listed, second: Listed) => isAlike(holdingOf(first), holdingOf(second)));

/** Each of today's holdings as an earlier listing had it. Ids hold only within one bureau. */
function counterparts<Held extends Listed>(
  today: Held[],
  earlier: Held[],
  isSameBureau: boolean,
): Map<Held, Held> {
  if (!isSameBureau) return pairUp(earlier, today, LIKENESSES).pairs;
  const byId = new Map(earlier.map((each) => [each.id, each]));
  const pairs = new Map<Held, Held>();
  for (const each of today) {
    const match = byId.get(each.id);
    if (match) pairs.set(each, match);
  }
  return pairs;
}

/**
 * What a check shows that no bureau had shown before, so that each thing is told once. A first
 * check finds nothing, and a bureau's own first only what began since another was read.
 */
export function findingsOf(today: Listing, earlier: readonly Listing[]): Findings {
  const hasOwn = earlier.some(({ bureau }) => bureau === today.bureau);
  const [oldest] = earlier.map(({ checkedAt }) => seoulDay(checkedAt)).sort();
  if (!oldest) return { newLoans: [], newCards: [], newArrears: [] };
  const isRecent = (day: string | null): boolean => hasOwn || (day !== null && day >= oldest);

  function unseen<Held extends Listed>(of: (listing: Listing) => Held[]): Held[] {
    const pairings = earlier.map((listing) =>
      counterparts(of(today), of(listing), listing.bureau === today.bureau),
    );
    return of(today).filter(
      (each) => isRecent(holdingOf(each).since) && !pairings.some((pairs) => pairs.has(each)),
    );
  }

  function isNewlyOverdue(loan: BureauLoan): boolean {
    const missedOn = addDays(seoulDay(today.checkedAt), -loan.daysPastDue);
    const wasShown = earlier.some(({ bureau, loans, checkedAt }) => {
      const before = counterparts(today.loans, loans, bureau === today.bureau).get(loan);
      // An arrear that began after that reading is another one.
      return before && before.daysPastDue > 0 && missedOn <= seoulDay(checkedAt);
    });
    return isRecent(missedOn) && !wasShown;
  }

  return {
    newLoans: unseen(({ loans }) => loans),
    newCards: unseen(({ cards }) => cards),
    newArrears: today.loans.filter((loan) => loan.daysPastDue > 0 && isNewlyOverdue(loan)),
  };
}
