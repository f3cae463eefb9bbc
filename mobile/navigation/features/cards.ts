import type { Places } from '../place';

export type CardsParams = {
  /** With these, it opens on that card's target, filled in. */
  Spending: { card?: string; target?: string } | undefined;
  CardForm: { id?: string } | undefined;
};

export const cardsPlaces: Places<CardsParams> = {
  Spending: { path: 'spending' },
  CardForm: { path: 'cards/entry' },
};
