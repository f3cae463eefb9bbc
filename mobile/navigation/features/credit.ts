import type { Places } from '../place';

export type CreditParams = {
  FreeScore: undefined;
  RecordScore: { id?: string } | undefined;
};

export const creditPlaces: Places<CreditParams> = {
  FreeScore: { path: 'free-score' },
  RecordScore: { path: 'record-score' },
};
