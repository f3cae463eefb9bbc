import type { Places } from '../place';

export type ReportsParams = {
  Reports: undefined;
  Report: { id: string };
};

export const reportsPlaces: Places<ReportsParams> = {
  Reports: { path: 'reports', needs: ['agents', 'bureau'] },
  Report: { path: 'reports/:id' },
};
