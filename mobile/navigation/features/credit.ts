import type { Places } from '../place';

export type CreditParams = {
  RecordScore: { id?: string } | undefined;
};

export const creditPlaces: Places<CreditParams> = {
  RecordScore: { path: 'record-score' },
};
