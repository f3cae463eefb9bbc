import { defineFeature } from '../../platform/feature';
import { raiseExports } from './export';
import { deleteRecorded, listRecorded, saveRecorded } from './recorded/entries';
import { finishJob } from './requests/finish';
import { lateDecisionJob } from './submissions/late-decision';
import { raiseProceedings } from './proceedings';
import { placeFirstRecords } from './bonuses/repository';
import { startRenewal, stopRenewal, stopWithoutConsent } from './bonuses/renewal';
import { listRequests } from './requests/repository';
import { followRaise, startRaise } from './requests/requests';
import { raiseSettings } from './settings';
import { snapshotJob } from './requests/snapshot';
import { submissionJob } from './submissions/submission-job';
import { raiseSummary } from './summary';
import { upkeepSweep } from './bonuses/upkeep';

export const raiseFeature = defineFeature({
  routes: {
    'POST /raise': (call, { body }) => startRaise(call, body),
    'GET /raise': ({ context, member }, { query }) => listRequests(context, member, query),
    'GET /raise/:id': (call, { params }) => followRaise(call, params.id),
    'PUT /raise/renewal': (call, { body }) => startRenewal(call, body.approvalId),
    'DELETE /raise/renewal': (call) => stopRenewal(call),
    'GET /raise/recorded': (call) => listRecorded(call),
    'POST /raise/recorded': (call, { body }) => saveRecorded(call, body),
    'PUT /raise/recorded/:id': (call, { params, body }) => saveRecorded(call, body, params.id),
    'DELETE /raise/recorded/:id': (call, { params }) => deleteRecorded(call, params.id),
  },
  summaries: [raiseSummary],
  jobs: [submissionJob, finishJob, lateDecisionJob, snapshotJob],
  proceedings: raiseProceedings,
  sweeps: [upkeepSweep],
  settings: [raiseSettings],
  upgradeFromFormat1: (_context, tx, member) => placeFirstRecords(tx, member),
  onConsentWithdrawn: stopWithoutConsent,
  exports: raiseExports,
});
