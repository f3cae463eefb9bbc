import type { Places } from '../place';

export type CardsParams = {
  Spending: undefined;
};

export const cardsPlaces: Places<CardsParams> = {
  Spending: { path: 'spending' },
};
