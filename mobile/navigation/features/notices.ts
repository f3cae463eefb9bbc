import type { Places } from '../place';

export type NoticesParams = {
  Notices: undefined;
};

export const noticesPlaces: Places<NoticesParams> = {
  Notices: { path: 'notices' },
};
