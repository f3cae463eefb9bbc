import type { RequestOf } from '@csf/contract/client';
import type { RouteKey } from '@csf/contract/routes';
import { TEST_PASSWORD } from '../client';
import {
  ANSWER,
  type FullMember,
  LOAN_REQUEST,
  PLATE,
  QUESTION,
  TYPED_LOAN,
  TYPED_SCORE,
} from './full-member';

export type Samples = { [Key in RouteKey]: RequestOf<Key> };

/**
 * A well-formed request for every route, about this member's records. A new route does not compile
 * until it has one, and the access and bad-input tests then cover it. Those that remove come last.
 */
export function samplesFor({ member, ids }: FullMember): Samples {
  const of = (id: string): { params: { id: string } } => ({ params: { id } });
  const stranger = { name: '홍길동', birthDate: '1990-01-01', phone: '010-9999-0001' };
  const credentials = { email: 'sample@members.example', password: TEST_PASSWORD };
  return {
    'GET /config': {},
    'GET /documents/:name': { params: { name: 'terms' } },
    'POST /auth/sign-up': { body: credentials },
    'POST /auth/sign-in': { body: credentials },
    'POST /auth/refresh': { body: { refreshToken: 'unknown' } },
    'POST /auth/password': { body: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD } },
    'GET /auth/verify': {},
    'POST /auth/verify/start': { body: stranger },
    'POST /auth/verify/confirm': { body: { code: '123456' } },
    'POST /auth/reset/start': { body: stranger },
    'POST /auth/reset/confirm': {
      body: {
        resetId: '00000000-0000-4000-8000-000000000000',
        code: '123456',
        password: TEST_PASSWORD,
      },
    },
    'POST /auth/cert': {
      body: { purpose: 'raise', items: ['pension'], file: 'MIIB', password: 'secret' },
    },
    'GET /auth/cert/sign-in': {},
    'PUT /auth/cert/sign-in': { body: { enabled: true } },
    'GET /me': {},
    'GET /consents': {},
    'PUT /consents': { body: { marketing: true } },
    'GET /consents/history': {},
    'GET /home': {},
    'GET /notices': {},
    'GET /credit': {},
    'POST /credit/refresh': {},
    'GET /credit/snapshots': {},
    'POST /credit/scores': { body: TYPED_SCORE },
    'PUT /credit/scores/:id': { ...of(ids.score), body: TYPED_SCORE },
    'POST /approvals': { body: { purpose: 'link', institutionIds: ['k-bank'] } },
    'GET /approvals/:id': of(ids.approval),
    'GET /raise/overview': {},
    'GET /raise': {},
    'GET /raise/:id': of(ids.raise),
    'POST /raise': { body: { items: ['income'], approvalId: ids.unspentRaise } },
    'PUT /raise/renewal': { body: { approvalId: ids.unspentRenewal } },
    'GET /institutions': { query: { q: '카뱅' } },
    'GET /links': {},
    'GET /links/:id': of(ids.link),
    'POST /links/bank-page': {
      body: { institutionId: 'k-bank', redirectUri: `${member.url}/link/return` },
    },
    'POST /links': { body: { institutionId: 'toss-bank', approvalId: ids.unspentLink } },
    'POST /links/sync': {},
    'POST /links/:id/sync': of(ids.link),
    'GET /accounts': { query: { linkId: ids.link } },
    'GET /accounts/:id': of(ids.account),
    'PATCH /accounts/:id': { ...of(ids.account), body: { excluded: false } },
    'GET /accounts/:id/transactions': of(ids.account),
    'GET /cards': {},
    'PATCH /cards/:id': { ...of(ids.card), body: { monthlyTarget: '50만원' } },
    'GET /cards/transactions': { query: { cardId: ids.card } },
    'GET /cards/recommend': {},
    'GET /loans': {},
    'POST /loans': { body: TYPED_LOAN },
    'PUT /loans/:id': { ...of(ids.typedLoan), body: TYPED_LOAN },
    'POST /rate-cut': {
      body: { loanId: ids.loan, changes: ['promotion'], incomeRisePercent: '12%' },
    },
    'GET /rate-cut': {},
    'POST /compare': { body: LOAN_REQUEST },
    'GET /compare': {},
    'GET /compare/:id': of(ids.comparison),
    'POST /compare/:id/hand-off': { ...of(ids.comparison), body: { offerId: ids.offer } },
    'GET /products': {},
    'GET /addresses': { query: { q: '마포대로' } },
    'POST /valuations': { body: { plate: PLATE } },
    'GET /valuations': {},
    'GET /reports': {},
    'POST /reports': {},
    'GET /reports/:id': of(ids.report),
    'GET /inquiries': {},
    'GET /inquiries/hours': {},
    'POST /inquiries': { body: { category: 'other', body: QUESTION } },
    'GET /inquiries/:id': of(ids.inquiry),
    'GET /agent/inquiries': {},
    'GET /agent/inquiries/:id': of(ids.inquiry),
    'POST /agent/inquiries/:id/replies': { ...of(ids.inquiry), body: { body: ANSWER } },
    'GET /agent/reports': {},
    'GET /agent/reports/:id': of(ids.report),
    'PUT /agent/reports/:id': {
      ...of(ids.report),
      body: {
        revision: 0,
        factors: [{ name: '상환', effect: '+', text: ANSWER }],
        tips: [ANSWER],
        agentNote: ANSWER,
      },
    },
    'POST /agent/reports/:id/publish': { ...of(ids.report), body: { revision: 1 } },
    'DELETE /notices/:id': of(ids.notice),
    'POST /inquiries/:id/close': of(ids.inquiry),
    'DELETE /approvals/:id': of(ids.approval),
    'DELETE /raise/renewal': {},
    'DELETE /credit/scores/:id': of(ids.score),
    'DELETE /loans/:id': of(ids.typedLoan),
    'DELETE /compare/:id': of(ids.comparison),
    'DELETE /valuations/:id': of(ids.valuation),
    'DELETE /links/:id': of(ids.link),
    'POST /auth/sign-out': {},
    'DELETE /me': {},
  };
}
