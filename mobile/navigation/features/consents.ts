import type { Places } from '../place';

export type ConsentsParams = {
  Consents: undefined;
  ConsentHistory: undefined;
  Document: { name: 'terms' | 'privacy' };
};

export const consentsPlaces: Places<ConsentsParams> = {
  Consents: { path: 'consents', audience: 'verified', needs: ['identity'] },
  ConsentHistory: { path: 'consent-history', audience: 'verified', needs: ['identity'] },
  Document: { path: 'documents/:name', audience: 'anyone', needs: ['identity'] },
};
