import type { Places } from '../place';

export type CreditParams = {
  FreeScore: undefined;
  NotMe: undefined;
  RecordScore: { id?: string } | undefined;
};

export const creditPlaces: Places<CreditParams> = {
  FreeScore: { path: 'free-score' },
  NotMe: { path: 'not-me' },
  RecordScore: { path: 'record-score' },
};
