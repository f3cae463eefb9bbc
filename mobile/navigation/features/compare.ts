import type { Places } from '../place';

export type CompareParams = {
  /** `again` is a saved comparison whose answers refill the form, and `loanId` a loan to replace. */
  Compare: { again?: string; loanId?: string } | undefined;
  Comparison: { id: string };
  Refinance: { loanId: string };
};

export const comparePlaces: Places<CompareParams> = {
  Compare: { path: 'compare', needs: ['lenders'] },
  Comparison: { path: 'compare/:id' },
  Refinance: { path: 'refinance/:loanId' },
};
