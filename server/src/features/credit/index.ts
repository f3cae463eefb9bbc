import { defineFeature } from '../../platform/feature';
import { checkScore } from './check';
import { creditDetail } from './detail';
import { moveFileOutOfSummary } from './files/upgrade';
import { addScore, changeScore, deleteScore } from './own-scores/typed';
import { listSnapshots } from './snapshots/repository';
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
  upgradeFromFormat1: moveFileOutOfSummary,
  preloadSummaries: ['GET /credit'],
});
