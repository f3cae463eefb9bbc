import { RAISE_NEEDS } from '@csf/contract/config/offering';
import type { Places } from '../place';

export type RaiseParams = {
  Raise: { items?: string; renew?: string } | undefined;
  RaiseRequest: { id: string };
  RaiseHistory: undefined;
  RecordRaise: { id?: string; renew?: string } | undefined;
};

export const raisePlaces: Places<RaiseParams> = {
  Raise: { path: 'raise' },
  RaiseRequest: { path: 'raise/:id' },
  RaiseHistory: { path: 'raise-history', needs: RAISE_NEEDS },
  RecordRaise: { path: 'record-raise' },
};
