import { defineFeature } from '../../platform/feature';
import { lateCheckJob } from './checks/background';
import { checkScore } from './checks/live';
import { creditDetail } from './detail';
import { creditExports } from './export';
import { moveFileOutOfSummary } from './files/upgrade';
import { addScore, changeScore, deleteScore } from './own-scores/typed';
import { labelSnapshots, listSnapshots } from './snapshots/repository';
import { creditSummary, standingSummary } from './summary';

export const creditFeature = defineFeature({
  routes: {
    'GET /credit': (call) => creditDetail(call),
    'POST /credit/refresh': (call) => checkScore(call),
    'GET /credit/snapshots': ({ context, member }, { query }) =>
      listSnapshots(context, member, query),
    'POST /credit/scores': (call, { body }) => addScore(call, body),
    'PUT /credit/scores/:id': (call, { params, body }) => changeScore(call, params.id, body),
    'DELETE /credit/scores/:id': (call, { params }) => deleteScore(call, params.id),
  },
  summaries: [creditSummary, standingSummary],
  jobs: [lateCheckJob],
  demoSettings: () => ({ BOTH_BUREAUS: 'true' }),
  async upgradeFromFormat1(context, tx, member) {
    await labelSnapshots(tx, member);
    await moveFileOutOfSummary(context, tx, member);
  },
  preloadSummaries: ['GET /credit'],
  exports: creditExports,
});
