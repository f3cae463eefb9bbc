import type { Places } from '../place';

export type CompareParams = {
  Compare: undefined;
  Comparison: { id: string };
};

export const comparePlaces: Places<CompareParams> = {
  Compare: { path: 'compare' },
  Comparison: { path: 'compare/:id' },
};
