import type { HeldCard } from '../cards/held-card';
import type { BureauLoan } from '../loans/schemas';
import { daysApart } from '../time/seoul';

/** Two sources may date one loan or card by the days on which each registered it. */
export const REGISTRATION_LAG_DAYS = 7;

/** What a loan and a card have in common. */
export interface Holding extends Pick<
  HeldCard,
  'id' | 'institutionId' | 'institutionName' | 'name'
> {
  type: 'loan' | 'card';
  /** A loan's principal or a card's limit. */
  amount: number | null;
  since: string | null;
}

export function holdingOf(held: BureauLoan | HeldCard): Holding {
  const { id, institutionId, institutionName, name } = held;
  const named = { id, institutionId, institutionName, name };
  return 'principal' in held
    ? { ...named, type: 'loan', amount: held.principal, since: held.startDate }
    : { ...named, type: 'card', amount: held.limit, since: held.openedOn };
}

export function mayStartTogether({ since: one }: Holding, { since: other }: Holding): boolean {
  return !one || !other || daysApart(one, other) <= REGISTRATION_LAG_DAYS;
}
