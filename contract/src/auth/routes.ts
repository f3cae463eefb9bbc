import { z } from 'zod';
import { user } from '../members/schemas';
import { done, id, type RouteTable } from '../route';
import {
  device,
  deviceToken,
  email,
  emailChangeInput,
  identityInput,
  numberChangeInput,
  newPassword,
  passwordChangeInput,
  sentCode,
  session,
  signInInput,
  signUpInput,
  smsCode,
  verificationState,
} from './schemas';

const token = z.string().max(200);

export const authRoutes = {
  'POST /auth/sign-up': {
    summary: 'Create an account; a taken email is answered like a free one',
    access: 'public',
    body: signUpInput,
    reply: session,
  },
  'POST /auth/sign-in': {
    summary: 'Start a session; a new device gets 401 `second_factor_required`, with a `challenge`',
    access: 'public',
    body: signInInput,
    reply: session,
  },
  'POST /auth/sign-in/confirm': {
    summary: "Answer a sign-in's challenge with the texted code",
    access: 'public',
    needs: ['identity'],
    body: z.object({ challenge: token, code: smsCode }),
    reply: session,
  },
  'POST /auth/refresh': {
    summary:
      'Exchange a refresh token for a new pair; a 401 may give the `reason` that the session ended',
    access: 'public',
    limitsItself: true,
    body: z.object({ refreshToken: token }),
    reply: session,
  },
  'POST /auth/sign-out': {
    summary: 'End the session that a token belongs to, even an expired one',
    access: 'public',
    limitsItself: true,
    body: z.object({ refreshToken: token.optional(), accessToken: token.optional() }),
    reply: done,
  },
  'POST /auth/password': {
    summary: 'Change the password and end every other session',
    access: 'signed_in',
    body: passwordChangeInput,
    reply: done,
  },
  'POST /auth/email': {
    summary: 'Change the email',
    access: 'verified',
    body: emailChangeInput,
    reply: user,
  },
  'POST /auth/number/start': {
    summary: "Send a code to another line in the member's name",
    access: 'verified',
    needs: ['identity'],
    body: numberChangeInput,
    reply: sentCode,
  },
  'POST /auth/number/confirm': {
    summary: 'Confirm the code and move the account to that number',
    access: 'verified',
    needs: ['identity'],
    body: z.object({ code: smsCode }),
    reply: user,
  },
  'GET /devices': {
    summary: 'The devices that the account knows, the last used first',
    access: 'signed_in',
    reply: z.object({ items: z.array(device) }),
  },
  'DELETE /devices/:id': {
    summary: 'Sign a device out and forget it',
    access: 'signed_in',
    params: z.object({ id }),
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
    summary: 'Confirm the code; after `email_taken`, repeat it with another `email`',
    access: 'signed_in',
    needs: ['identity'],
    body: z.object({ code: smsCode, email: email.optional() }),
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
    summary: "Set a new password on that person's account; repeat it while `reset_needs_approval`",
    access: 'public',
    needs: ['identity'],
    body: z.object({ resetId: id, code: smsCode, password: newPassword, deviceToken }),
    reply: z.object({ email: z.string() }),
  },
} satisfies RouteTable;
