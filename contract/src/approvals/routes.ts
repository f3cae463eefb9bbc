import { idParams, type RouteTable } from '../route';
import {
  approval,
  approvalRequest,
  certificateInput,
  certificateOutcome,
  certificateSignIn,
} from './schemas';

export const approvalsRoutes = {
  'POST /approvals': {
    summary: "Ask the member's certificate app to sign a consent",
    access: 'member',
    body: approvalRequest,
    reply: approval,
  },
  'GET /approvals/:id': {
    summary: 'How an approval stands',
    access: 'member',
    params: idParams,
    reply: approval,
  },
  'DELETE /approvals/:id': {
    summary: 'Cancel an approval, which then counts as declined',
    access: 'member',
    params: idParams,
    reply: approval,
  },
  'POST /auth/cert': {
    summary: "Sign in with a certificate file, or, with a member's bearer token, approve with one",
    access: 'public',
    body: certificateInput,
    reply: certificateOutcome,
  },
  'GET /auth/cert/sign-in': {
    summary: 'Whether a certificate file may sign in to this account',
    access: 'verified',
    reply: certificateSignIn,
  },
  'PUT /auth/cert/sign-in': {
    summary: 'Opt in to certificate sign-in, or out of it',
    access: 'verified',
    body: certificateSignIn,
    reply: certificateSignIn,
  },
} satisfies RouteTable;
