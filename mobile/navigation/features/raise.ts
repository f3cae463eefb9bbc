import type { Places } from '../place';

export type RaiseParams = {
  Raise: { items?: string; renew?: string } | undefined;
  RaiseRequest: { id: string };
  RaiseHistory: undefined;
};

export const raisePlaces: Places<RaiseParams> = {
  Raise: { path: 'raise' },
  RaiseRequest: { path: 'raise/:id' },
  RaiseHistory: { path: 'raise-history' },
};
