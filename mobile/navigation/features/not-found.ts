import type { Places } from '../place';

export type NotFoundParams = {
  NotFound: undefined;
};

export const notFoundPlaces: Places<NotFoundParams> = {
  NotFound: { path: '*', audience: 'anyone' },
};
