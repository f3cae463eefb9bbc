import { everyPage, inFull } from '../../platform/export-part';
import { defineFeature } from '../../platform/feature';
import {
  compareLoans,
  deleteComparison,
  handOff,
  listComparisons,
  readComparison,
} from './service';
import { compareSettings } from './settings';
import { comparisons } from './tables';

export const compareFeature = defineFeature({
  routes: {
    'POST /compare': (call, { body }) => compareLoans(call, body),
    'GET /compare': (call, { query }) => listComparisons(call, query),
    'GET /compare/:id': (call, { params }) => readComparison(call, params.id),
    'DELETE /compare/:id': (call, { params }) => deleteComparison(call, params.id),
    'POST /compare/:id/hand-off': (call, { params, body }) =>
      handOff(call, params.id, body.offerId),
  },
  settings: [compareSettings],
  exports: [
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
