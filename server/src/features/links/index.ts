import { everyPage } from '../../platform/export-part';
import { defineFeature } from '../../platform/feature';
import { mydataSettings } from '../../providers/mydata/settings';
import { openBankPage } from './connect/bank-page';
import { linkProceeding } from './connect/approved-link';
import { CALLBACK_PATH, handOn } from './connect/callback';
import { createLink } from './connect/create-link';
import { warnAbsentMembers } from './life/absence-warning';
import { expireLinks } from './life/expiry';
import { forgetAbsenceWarning } from './life/repository';
import { retryRevocations, revokeJob } from './life/revocation';
import { unlink, unlinkAbsentMembers, unlinkAll } from './life/unlink';
import { listInstitutions, listLinks } from './lists';
import { readLinkDetail } from './present';
import { publishFormat1Links } from './publish/link';
import { hasLinks } from './repository';
import { linkSettings } from './settings';
import { syncJob } from './sync/job';
import { queueSyncs, syncNow } from './sync/start';
import { startDueSyncs } from './sync/sweep';
import { links } from './tables';

export const linksFeature = defineFeature({
  routes: {
    'GET /institutions': (call, { query }) => listInstitutions(call, query),
    'GET /links': (call, { query }) => listLinks(call, query),
    'GET /links/:id': ({ context, member }, { params }) =>
      readLinkDetail(context.db, member, params.id, context.clock.now()),
    'POST /links/bank-page': (call, { body }) => openBankPage(call, body),
    'POST /links': (call, { body }) => createLink(call, body),
    'POST /links/sync': queueSyncs,
    'POST /links/:id/sync': (call, { params }) => syncNow(call, params.id),
    'DELETE /links/:id': (call, { params }) => unlink(call, params.id),
  },
  callbacks: [{ path: CALLBACK_PATH, provider: 'mydata', handOn }],
  proceedings: { link: linkProceeding },
  jobs: [syncJob, revokeJob],
  sweeps: [warnAbsentMembers, unlinkAbsentMembers, expireLinks, startDueSyncs, retryRevocations],
  settings: [linkSettings],
  settingsWith: { mydata: [mydataSettings] },
  demoSettings: () => ({
    MYDATA_ORG_CODE: 'ZM00000000',
    MYDATA_CLIENT_ID: 'sandboxClient',
    MYDATA_CLIENT_SECRET: 'sandboxSecret',
    MYDATA_SERVER_CALLBACK: 'true',
    // The demo's clock leaps years to show a consent ending, which is not a member staying away.
    LINK_DELETE_AFTER_DAYS_AWAY: '3650',
  }),
  async onConsentWithdrawn(context, tx, member, type) {
    if (type === 'mydata') await unlinkAll(context, tx, member);
  },
  async onTextFailed(_context, tx, member, topic) {
    if (topic === 'links_ending') await forgetAbsenceWarning(tx, member.id);
  },
  upgradeFromFormat1: publishFormat1Links,
  holdsRecordsOf: hasLinks,
  onMemberDeleted: unlinkAll,
  exports: [
    {
      name: 'links',
      tables: [links],
      rows: (call) => everyPage(call, (query) => listLinks(call, query)),
    },
  ],
});
