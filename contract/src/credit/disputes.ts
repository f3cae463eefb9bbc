import type { HeldCard } from '../cards/held-card';
import { pairUp } from '../cards/pair-up';
import type { BureauLoan, DisputeState, Loan } from '../loans/schemas';
import { type Holding, holdingOf, mayStartTogether } from './holding';

interface Sought extends Holding {
  /** What was listed beside it, and so must not be taken for it once it is gone. */
  otherIds?: string[];
}

/** A loan or card that the member says someone else took in their name, as it was listed then. */
export interface Dispute extends Sought {
  saidOn: string;
  /** When they said that they had told the lender and the police. */
  reportedOn: string | null;
}

/** Each source has its own id for it, and a card's id in the list changes with its sources. */
const LIKENESSES: ((first: Holding, second: Holding) => boolean)[] = [
  (first, second) => first.id === second.id,
  (first, second) =>
    Boolean(first.since && second.since) &&
    mayStartTogether(first, second) &&
    first.amount === second.amount,
  (first, second) => first.since !== null && first.since === second.since,
];

/** A bureau lists what anyone took in the member's name. */
export function isDisputable({ freshness, dispute }: Pick<Loan, 'freshness' | 'dispute'>): boolean {
  return dispute !== undefined || freshness.sources.includes('bureau');
}

/** The one in `list` that each holding is. */
export function findAmong<Each extends Sought, Held extends BureauLoan | HeldCard>(
  sought: readonly Each[],
  list: readonly Held[],
): Map<Each, Held> {
  const candidates = list.map((held) => ({ ...holdingOf(held), held }));
  const { pairs } = pairUp(
    candidates,
    sought,
    LIKENESSES.map(
      (isAlike) => (first: Holding, second: Sought) =>
        first.type === second.type &&
        !second.otherIds?.includes(first.id) &&
        isAlike(first, second),
    ),
  );
  return new Map([...pairs].map(([each, { held }]) => [each, held]));
}

export function sameIn<Held extends BureauLoan | HeldCard>(
  list: readonly Held[],
  held: BureauLoan | HeldCard,
): Held | undefined {
  return [...findAmong([holdingOf(held)], list).values()][0];
}

export function withDisputes<Held extends BureauLoan | HeldCard>(
  list: readonly Held[],
  disputes: readonly Dispute[],
): (Held & { dispute?: DisputeState })[] {
  const found = [...findAmong(disputes, list)];
  return list.map((held) => {
    const [dispute] = found.find(([, each]) => each === held) ?? [];
    return dispute ? { ...held, dispute: dispute.reportedOn ? 'reported' : 'open' } : held;
  });
}
