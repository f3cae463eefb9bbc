import { defineFeature } from '../../platform/feature';
import { dropExpiredChallenges } from './challenges';
import { changePassword, signIn, signUp } from './credentials';
import { confirmReset, startReset } from './reset';
import { dropExpiredSessions, endSessions, refreshSession, signOut } from './sessions';
import { authSettings } from './settings';
import { confirmVerification, startVerification, verificationStateOf } from './verification';

export const authFeature = defineFeature({
  routes: {
    'POST /auth/sign-up': (call, { body }) => signUp(call, body),
    'POST /auth/sign-in': (call, { body }) => signIn(call, body),
    'POST /auth/refresh': (call, { body }) => refreshSession(call, body.refreshToken),
    'POST /auth/sign-out': (call, { body }) => signOut(call, body.refreshToken),
    'POST /auth/password': (call, { body }) => changePassword(call, body),
    'GET /auth/verify': (call) => verificationStateOf(call),
    'POST /auth/verify/start': (call, { body }) => startVerification(call, body),
    'POST /auth/verify/confirm': (call, { body }) => confirmVerification(call, body.code),
    'POST /auth/reset/start': (call, { body }) => startReset(call, body),
    'POST /auth/reset/confirm': (call, { body }) => confirmReset(call, body),
  },
  onMemberDeleted: (context, tx, member) => endSessions(context, tx, member, 'account_deleted'),
  settings: [authSettings],
  sweeps: [
    { name: 'auth.expired-sessions', everyMinutes: 60, run: dropExpiredSessions },
    { name: 'auth.expired-challenges', everyMinutes: 5, run: dropExpiredChallenges },
  ],
});
