import type { Places } from '../place';

export type CardsParams = {
  Spending: undefined;
  CardForm: { id?: string } | undefined;
};

export const cardsPlaces: Places<CardsParams> = {
  Spending: { path: 'spending' },
  CardForm: { path: 'cards/entry' },
};
