import { defineFeature } from '../../platform/feature';
import { CHECK_JOBS } from './checks/background';
import { checkScore } from './checks/live';
import { creditDetail } from './detail';
import { answerDispute } from './disputes/answer';
import { creditExports } from './export';
import { moveFileOutOfSummary } from './files/upgrade';
import { addScore, changeScore, deleteScore } from './own-scores/typed';
import { labelSnapshots, listSnapshots } from './snapshots/repository';
import { creditSummary, disputesSummary, standingSummary } from './summary';
import { watchSweep } from './watch/sweep';
import { setWatch, stopChecking } from './watch/switch';

export const creditFeature = defineFeature({
  routes: {
    'GET /credit': (call) => creditDetail(call),
    'POST /credit/refresh': (call) => checkScore(call),
    'GET /credit/snapshots': ({ context, member }, { query }) =>
      listSnapshots(context, member, query),
    'PUT /credit/watch': (call, { body }) => setWatch(call, body.enabled),
    'PUT /credit/disputes/:id': (call, { params, body }) =>
      answerDispute(call, params.id, body.state),
    'DELETE /credit/disputes/:id': (call, { params }) => answerDispute(call, params.id, null),
    'POST /credit/scores': (call, { body }) => addScore(call, body),
    'PUT /credit/scores/:id': (call, { params, body }) => changeScore(call, params.id, body),
    'DELETE /credit/scores/:id': (call, { params }) => deleteScore(call, params.id),
  },
  summaries: [creditSummary, disputesSummary, standingSummary],
  jobs: Object.values(CHECK_JOBS),
  sweeps: [watchSweep],
  async onConsentWithdrawn(context, tx, member, type) {
    if (type === 'credit_query' || type === 'required_terms')
      await stopChecking(context, tx, member);
  },
  demoSettings: () => ({ BOTH_BUREAUS: 'true' }),
  async upgradeFromFormat1(context, tx, member) {
    await labelSnapshots(tx, member);
    await moveFileOutOfSummary(context, tx, member);
  },
  preloadSummaries: ['GET /credit'],
  exports: creditExports,
});
