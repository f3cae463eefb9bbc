import { everyPage } from '../../platform/export-part';
import { defineFeature } from '../../platform/feature';
import { addressSearchSettings } from '../../providers/valuation/addresses';
import { listValuations } from './repository';
import { createValuation, deleteValuation, findAddresses } from './appraise';
import { valuationSettings } from './settings';
import { valuations } from './tables';

export const valuationsFeature = defineFeature({
  routes: {
    'GET /addresses': (call, { query }) => findAddresses(call, query),
    'POST /valuations': (call, { body }) => createValuation(call, body),
    'GET /valuations': ({ context, member }, { query }) => listValuations(context, member, query),
    'DELETE /valuations/:id': (call, { params }) => deleteValuation(call, params.id),
  },
  settings: [valuationSettings, addressSearchSettings],
  exports: [
    {
      name: 'valuations',
      tables: [valuations],
      rows: (call) => everyPage(call, (query) => listValuations(call.context, call.member, query)),
    },
  ],
});
