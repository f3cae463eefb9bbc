import { defineFeature } from '../../platform/feature';
import { checkScore } from './check';
import { creditDetail } from './detail';
import { creditSummary } from './file';
import { listSnapshots } from './repository';

export const creditFeature = defineFeature({
  routes: {
    'GET /credit': (call) => creditDetail(call),
    'POST /credit/refresh': (call) => checkScore(call),
    'GET /credit/snapshots': ({ context, member }, { query }) =>
      listSnapshots(context, member, query),
  },
  summaries: [creditSummary],
  preloadSummaries: ['GET /credit'],
});
