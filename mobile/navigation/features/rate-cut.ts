import type { Places } from '../place';

export type RateCutParams = {
  RateCut: { loanId?: string } | undefined;
};

export const rateCutPlaces: Places<RateCutParams> = {
  RateCut: { path: 'rate-cut' },
};
