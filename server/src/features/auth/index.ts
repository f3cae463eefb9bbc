import { defineFeature } from '../../platform/feature';
import { devices } from '../../platform/tables';
import { dropExpiredChallenges } from './codes/challenges';
import { changeEmail, confirmNumberChange, startNumberChange } from './contact';
import { changePassword, signUp } from './credentials';
import { forgetIdleDevices, listDevices } from './devices/repository';
import { confirmReset, startReset } from './password/reset';
import { defineSessionsCommand } from './sessions/command';
import {
  adoptSessions,
  dropExpiredSessions,
  endDevice,
  endSessions,
  refreshSession,
  signOut,
} from './sessions/sessions';
import { authSettings } from './settings';
import { confirmSignIn, signIn } from './sign-in';
import { confirmVerification, startVerification, verificationStateOf } from './verification';

export const authFeature = defineFeature({
  routes: {
    'POST /auth/sign-up': (call, { body }) => signUp(call, body),
    'POST /auth/sign-in': (call, { body }) => signIn(call, body),
    'POST /auth/sign-in/confirm': (call, { body }) => confirmSignIn(call, body),
    'POST /auth/refresh': (call, { body }) => refreshSession(call, body.refreshToken),
    'POST /auth/sign-out': (call, { body }) => signOut(call, body),
    'POST /auth/password': (call, { body }) => changePassword(call, body),
    'POST /auth/email': (call, { body }) => changeEmail(call, body),
    'POST /auth/number/start': (call, { body }) => startNumberChange(call, body),
    'POST /auth/number/confirm': (call, { body }) => confirmNumberChange(call, body.code),
    'GET /devices': async ({ context, member, sessionId }) => ({
      items: await listDevices(context, member, sessionId),
    }),
    'DELETE /devices/:id': (call, { params }) => endDevice(call, params.id),
    'GET /auth/verify': (call) => verificationStateOf(call),
    'POST /auth/verify/start': (call, { body }) => startVerification(call, body),
    'POST /auth/verify/confirm': (call, { body }) => confirmVerification(call, body),
    'POST /auth/reset/start': (call, { body }) => startReset(call, body),
    'POST /auth/reset/confirm': (call, { body }) => confirmReset(call, body),
  },
  onMemberDeleted: (context, tx, member) => endSessions(context, tx, member, 'account_deleted'),
  commands: defineSessionsCommand,
  upgradeFromFormat1: adoptSessions,
  exports: [
    {
      name: 'devices',
      tables: [devices],
      rows: ({ context, member, sessionId }) => listDevices(context, member, sessionId),
    },
  ],
  settings: [authSettings],
  // The fictional people stay one tap, however far the demo's clock leaps.
  demoSettings: () => ({ DEVICE_IDLE_DAYS: '36500' }),
  sweeps: [
    { name: 'auth.expired-sessions', everyMinutes: 60, run: dropExpiredSessions },
    { name: 'auth.idle-devices', everyMinutes: 60, run: forgetIdleDevices },
    { name: 'auth.expired-challenges', everyMinutes: 5, run: dropExpiredChallenges },
  ],
});
