import type { Places } from '../place';

export type LinksParams = {
  LinkInstitution: undefined;
  /** Institution ids, joined by commas. */
  LinkConsent: { institutions: string };
  LinkReturn: Record<string, string | undefined> | undefined;
  Link: { id: string };
};

export const linksPlaces: Places<LinksParams> = {
  LinkInstitution: { path: 'link', needs: ['mydata'] },
  LinkConsent: { path: 'link/consent', needs: ['mydata'] },
  LinkReturn: { path: 'link/return', audience: 'anyone', needs: ['mydata'] },
  Link: { path: 'links/:id' },
};
