import type { Places } from '../place';

export type LinksParams = {
  LinkInstitution: undefined;
  LinkReturn: Record<string, string | undefined> | undefined;
  Link: { id: string };
};

export const linksPlaces: Places<LinksParams> = {
  LinkInstitution: { path: 'link' },
  LinkReturn: { path: 'link/return' },
  Link: { path: 'links/:id' },
};
