import { defineFeature } from '../../platform/feature';
import { listDiagnoses } from './repository';
import { runDiagnosis } from './service';

export const rateCutFeature = defineFeature({
  routes: {
    'POST /rate-cut': (call, { body }) => runDiagnosis(call, body),
    'GET /rate-cut': ({ context, member }, { query }) => listDiagnoses(context, member, query),
  },
  preloadSummaries: ['POST /rate-cut'],
});
