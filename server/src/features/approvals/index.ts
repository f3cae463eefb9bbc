import { DAY_MS } from '@csf/contract/time/seoul';
import { later } from '../../platform/clock';
import { defineFeature } from '../../platform/feature';
import { authoritySettings } from '../../providers/identity/authority-token';
import { watchJob } from './answer';
import { askForApproval, cancelApproval, showApproval } from './by-app';
import { presentCertificate } from './by-file';
import { proceedJob } from './proceed';
import { approvalsExports } from './export';
import { declineAll, deleteApprovalsUpTo, optOut } from './repository';
import { approvalSettings } from './settings';
import { setCertificateSignIn, showCertificateSignIn } from './sign-in';

export const approvalsFeature = defineFeature({
  routes: {
    'POST /approvals': (call, { body }) => askForApproval(call, body),
    'GET /approvals/:id': (call, { params }) => showApproval(call, params.id),
    'DELETE /approvals/:id': (call, { params }) => cancelApproval(call, params.id),
    'POST /auth/cert': (call, { body }) => presentCertificate(call, body),
    'GET /auth/cert/sign-in': (call) => showCertificateSignIn(call),
    'PUT /auth/cert/sign-in': (call, { body }) => setCertificateSignIn(call, body.enabled),
  },
  jobs: [watchJob, proceedJob],
  settings: [approvalSettings],
  settingsWith: { identity: [authoritySettings] },
  demoSettings: () => ({
    IDENTITY_CLIENT_ID: 'sandboxClient',
    IDENTITY_CLIENT_SECRET: 'sandboxSecret',
    IDENTITY_CA_CODE: 'ZA00000000',
    IDENTITY_DECLINED_CODES: '40390',
  }),
  sweeps: [
    {
      name: 'approvals.old',
      everyMinutes: 60,
      run: ({ db, clock }) => deleteApprovalsUpTo(db, later(clock.now(), -DAY_MS)),
    },
  ],
  async onConsentWithdrawn(_context, tx, member, type) {
    if (type !== 'marketing') await declineAll(tx, member);
  },
  async onPasswordReset(_context, tx, member) {
    await optOut(tx, member);
    await declineAll(tx, member);
  },
  exports: approvalsExports,
});
