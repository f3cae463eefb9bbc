import type { Places } from '../place';

export type UpcomingParams = {
  Upcoming: undefined;
  Late: { id: string };
};

export const upcomingPlaces: Places<UpcomingParams> = {
  Upcoming: { path: 'upcoming' },
  Late: { path: 'upcoming/late/:id' },
};
