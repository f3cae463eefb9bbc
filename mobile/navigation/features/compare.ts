import type { Places } from '../place';

export type CompareParams = {
  /** `again` is a saved comparison whose answers refill the form. */
  Compare: { again?: string } | undefined;
  Comparison: { id: string };
};

export const comparePlaces: Places<CompareParams> = {
  Compare: { path: 'compare', needs: ['lenders'] },
  Comparison: { path: 'compare/:id' },
};
