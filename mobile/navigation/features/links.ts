import type { Places } from '../place';

export type LinksParams = {
  LinkInstitution: undefined;
  /** Institution ids, joined by commas. */
  LinkConsent: { institutions: string };
  LinkReturn: Record<string, string | undefined> | undefined;
  Link: { id: string };
};

export const linksPlaces: Places<LinksParams> = {
  LinkInstitution: { path: 'link' },
  LinkConsent: { path: 'link/consent' },
  LinkReturn: { path: 'link/return', audience: 'anyone' },
  Link: { path: 'links/:id' },
};
