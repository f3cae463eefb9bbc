import { everyPage } from '../../platform/export-part';
import { defineFeature } from '../../platform/feature';
import { listDiagnoses } from './repository';
import { runDiagnosis } from './diagnose';
import { diagnoses } from './tables';

export const rateCutFeature = defineFeature({
  routes: {
    'POST /rate-cut': (call, { body }) => runDiagnosis(call, body),
    'GET /rate-cut': ({ context, member }, { query }) => listDiagnoses(context, member, query),
  },
  preloadSummaries: ['POST /rate-cut'],
  exports: [
    {
      name: 'rateCutDiagnoses',
      tables: [diagnoses],
      rows: (call) => everyPage(call, (query) => listDiagnoses(call.context, call.member, query)),
    },
  ],
});
