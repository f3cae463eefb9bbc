import type { Places } from '../place';

export type ValuationsParams = {
  Valuation: undefined;
};

export const valuationsPlaces: Places<ValuationsParams> = {
  Valuation: { path: 'valuation', needs: ['valuation'] },
};
