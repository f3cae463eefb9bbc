import { z } from 'zod';
import { user } from '../members/schemas';
import { done, id, type RouteTable } from '../route';
import {
  identityInput,
  newPassword,
  passwordChangeInput,
  sentCode,
  session,
  signInInput,
  signUpInput,
  smsCode,
  verificationState,
} from './schemas';

const refreshToken = z.string().max(200);

export const authRoutes = {
  'POST /auth/sign-up': {
    summary: 'Create an account',
    access: 'public',
    body: signUpInput,
    reply: session,
  },
  'POST /auth/sign-in': {
    summary: 'Start a session',
    access: 'public',
    body: signInInput,
    reply: session,
  },
  'POST /auth/refresh': {
    summary:
      'Exchange a refresh token for a new pair; a 401 may give the `reason` that the session ended',
    access: 'public',
    body: z.object({ refreshToken }),
    reply: session,
  },
  'POST /auth/sign-out': {
    summary: 'End the session that the bearer token or the refresh token belongs to',
    access: 'public',
    body: z.object({ refreshToken: refreshToken.optional() }),
    reply: done,
  },
  'POST /auth/password': {
    summary: 'Change the password and end every other session',
    access: 'signed_in',
    body: passwordChangeInput,
    reply: done,
  },
  'GET /auth/verify': {
    summary: 'The code that is waiting, and any lock',
    access: 'signed_in',
    reply: verificationState,
  },
  'POST /auth/verify/start': {
    summary: "Match the details to the line's subscriber and send a code",
    access: 'signed_in',
    needs: ['identity'],
    body: identityInput,
    reply: sentCode,
  },
  'POST /auth/verify/confirm': {
    summary: 'Confirm the code',
    access: 'signed_in',
    needs: ['identity'],
    body: z.object({ code: smsCode }),
    reply: user,
  },
  'POST /auth/reset/start': {
    summary: 'Send a code to reset a forgotten password',
    access: 'public',
    needs: ['identity'],
    body: identityInput,
    reply: sentCode.extend({ resetId: id }),
  },
  'POST /auth/reset/confirm': {
    summary: "Confirm the code and set a new password on that person's account",
    access: 'public',
    needs: ['identity'],
    body: z.object({ resetId: id, code: smsCode, password: newPassword }),
    reply: z.object({ email: z.string() }),
  },
} satisfies RouteTable;
