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
    needs: ['identity'],
    body: approvalRequest,
    reply: approval,
  },
  'GET /approvals/:id': {
    summary: 'How an approval stands',
    access: 'member',
    needs: ['identity'],
    params: idParams,
    reply: approval,
  },
  'DELETE /approvals/:id': {
    summary: 'Cancel an approval, which then counts as declined',
    access: 'member',
    needs: ['identity'],
    params: idParams,
    reply: approval,
  },
  'POST /auth/cert': {
    summary: "Sign in with a certificate file, or, with a member's bearer token, approve with one",
    access: 'public',
    needs: ['identity'],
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
    needs: ['identity'],
    body: certificateSignIn,
    reply: certificateSignIn,
  },
} satisfies RouteTable;
