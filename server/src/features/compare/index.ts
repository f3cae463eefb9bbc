import { everyPage, inFull } from '../../platform/export-part';
import { defineFeature } from '../../platform/feature';
import { borrowerOf, borrowerSummary } from './borrower';
import {
  compareLoans,
  deleteComparison,
  handOff,
  listComparisons,
  readComparison,
} from './comparisons';
import { keepOwnTerms, readRefinancing } from './refinancing';
import { loadBorrower } from './repository';
import { compareSettings } from './settings';
import { borrowers, comparisons } from './tables';

export const compareFeature = defineFeature({
  routes: {
    'POST /compare': (call, { body }) => compareLoans(call, body),
    'GET /compare': (call, { query }) => listComparisons(call, query),
    'GET /compare/profile': async (call) => borrowerOf(await call.summaries()).profile,
    'GET /compare/:id': (call, { params }) => readComparison(call, params.id),
    'DELETE /compare/:id': (call, { params }) => deleteComparison(call, params.id),
    'POST /compare/:id/hand-off': (call, { params, body }) =>
      handOff(call, params.id, body.offerId),
    'GET /refinance/:id': (call, { params }) => readRefinancing(call, params.id),
    'PUT /refinance/:id': (call, { params, body }) => keepOwnTerms(call, params.id, body),
  },
  summaries: [borrowerSummary],
  settings: [compareSettings],
  exports: [
    {
      name: 'borrower',
      tables: [borrowers],
      async rows({ context, member }) {
        const borrower = await loadBorrower(context.db, member);
        return borrower ? [borrower] : [];
      },
    },
    {
      name: 'comparisons',
      tables: [comparisons],
      rows: (call) =>
        inFull(
          everyPage(call, (query) => listComparisons(call, query)),
          (id) => readComparison(call, id),
        ),
    },
  ],
});
