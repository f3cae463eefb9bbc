import type { CompareRequest } from '@csf/contract/compare/schemas';
import type { Language } from '@csf/contract/language';
import { isRequestOpen } from '@csf/contract/raise/outcomes';
import type { RecordedRaiseForm } from '@csf/contract/raise/recorded-schemas';
import { approve, approveByFile } from '../approvals/approve';
import type { TestClient, TestMember, TestSystem } from '../client';
import { importSample } from '../imports';
import { approveItems, follow, PAYMENT_ITEMS, startRaise, STEADY_WORKER } from '../raise/helpers';
import { until } from './until';

export const LOAN_REQUEST: CompareRequest = {
  purpose: 'living',
  amount: 12_345_000,
  income: 54_321_000,
  employment: 'employee',
  housing: 'jeonse',
  termMonths: 36,
};
export const TYPED_SCORE = { bureau: 'NICE', score: '803점', date: '2025. 3. 2.' };
export const TYPED_LOAN = {
  name: '삼촌에게 빌린 돈',
  kind: 'other',
  principal: '432만',
  outstanding: 3_210_000,
  rate: '1.5%',
  startDate: '2024-02-29',
} as const;
export const TYPED_ACCOUNT = {
  name: '망원동 전세 보증금',
  kind: 'property',
  balance: '1억 2,345만',
};
export const TYPED_CARD = {
  name: '장보기 전용 카드',
  institutionId: 'lotte-card',
  limit: '567만',
  used: 1_234_500,
};
export const OWN_RAISE: RecordedRaiseForm = {
  bureau: 'NICE',
  items: ['pension'],
  date: '2026-01-05',
  points: 12,
};
export const GOAL = { kind: 'jeonse_loan', date: '2029-03-01', deposit: '2억 3,456만' } as const;
export const PLATE = '123가4567';
export const QUESTION = '점수가 왜 내려갔는지 궁금해요';
export const ANSWER = '카드 사용액이 늘어서 그래요';

type Kind =
  | 'account'
  | 'approval'
  | 'card'
  | 'comparison'
  | 'import'
  | 'inquiry'
  | 'link'
  | 'loan'
  | 'notice'
  | 'offer'
  | 'raise'
  | 'recordedRaise'
  | 'report'
  | 'device'
  | 'score'
  | 'transaction'
  | 'typedAccount'
  | 'typedCard'
  | 'typedLoan'
  | 'valuation'
  | 'unspentRaise'
  | 'unspentRenewal'
  | 'unspentLink';

export interface FullMember {
  member: TestMember;
  ids: Record<Kind, string>;
}

function firstId(records: { id: string }[]): string {
  if (!records[0]) throw new Error('The member lacks a record that the test needs.');
  return records[0].id;
}

/**
 * A member with a record of every kind, made through the API. It needs a running worker. The
 * deletion test fails until a new table gets a row from here.
 */
export async function fullMember(
  system: TestSystem,
  agent: TestClient,
  { language = 'en', seed, cards }: { language?: Language; seed?: string; cards?: object[] } = {},
): Promise<FullMember> {
  const life = {
    ...STEADY_WORKER.life,
    annualIncome: 60_000_000,
    loans: [
      { principal: 7_654_000 },
      { institutionId: 'nh-savings-bank', principal: 345_000, monthsAgo: 0 },
    ],
    cards,
  };
  const member = await system.newMember({ choices: { ...STEADY_WORKER, seed, life } });
  await member.call('POST /credit/refresh', {}, { 'idempotency-key': 'first check' });
  await member.call('PUT /credit/watch', { body: { enabled: true } });

  const linkTo = (id: string): Promise<string> =>
    approve(system, member, { purpose: 'link', institutionIds: [id] });
  const approvalId = await linkTo('kakaobank');
  const link = await member.call('POST /links', {
    body: { institutionId: 'kakaobank', approvalId },
  });
  const raise = await startRaise(system, member);
  const renewalId = await approveByFile(system, member, {
    purpose: 'renewal',
    items: PAYMENT_ITEMS,
  });
  await member.call('PUT /raise/renewal', { body: { approvalId: renewalId } });
  const recordedRaise = await member.call('POST /raise/recorded', { body: OWN_RAISE });
  await member.call('PUT /auth/cert/sign-in', { body: { enabled: true } });

  const comparison = await member.call('POST /compare', { body: LOAN_REQUEST });
  await member.call('PUT /plan/goal', { body: GOAL });
  const valuation = await member.call('POST /valuations', { body: { plate: PLATE } });
  const { items: loans } = await member.call('GET /loans');
  const [loan, strangers] = [firstId(loans), firstId(loans.slice(1))];
  await member.call('POST /rate-cut', { body: { loanId: loan, changes: ['promotion'] } });
  await member.call('PUT /credit/disputes/:id', {
    params: { id: strangers },
    body: { state: 'reported' },
  });
  const typedLoan = await member.call('POST /loans', { body: TYPED_LOAN });
  const typedAccount = await member.call('POST /accounts', { body: TYPED_ACCOUNT });
  await member.call('PUT /upcoming/texts', { body: { enabled: true } });
  const typedCard = await member.call('POST /cards', { body: TYPED_CARD });
  const score = await member.call('POST /credit/scores', { body: TYPED_SCORE });
  const card = firstId(link.cards);
  await member.call('PATCH /cards/:id', { params: { id: card }, body: { monthlyTarget: 876_000 } });
  const apart = { firstId: firstId(link.accounts), secondId: card, isSame: false };
  await member.call('PUT /accounts/pairing', { body: apart });
  const report = await member.call('POST /reports', {}, { 'accept-language': language });
  const inquiry = await member.call('POST /inquiries', {
    body: { category: 'other', body: QUESTION },
  });
  await agent.call('POST /agent/inquiries/:id/replies', {
    params: { id: inquiry.id },
    body: { body: ANSWER },
  });

  await until(
    () => member.call('GET /links/:id', { params: { id: link.id } }),
    ({ syncing }) => !syncing,
  );
  await until(
    () => follow(member, raise),
    ({ status }) => !isRequestOpen(status),
  );
  await until(
    () => member.call('GET /credit/snapshots'),
    ({ items }) => items.length > 1,
  );
  const imported = await importSample(member, 'kbank.xlsx');
  const { items } = await member.call('GET /transactions');
  const transaction = firstId(items.filter(({ category }) => category));
  const edit = { params: { id: transaction }, body: { category: 'travel' } } as const;
  await member.call('PUT /transactions/:id/category', edit);
  await member.call('GET /transactions/net-worth');
  return {
    member,
    ids: {
      account: firstId(link.accounts),
      approval: approvalId,
      card,
      comparison: comparison.id,
      device: firstId((await member.call('GET /devices')).items),
      import: String(imported.id),
      inquiry: inquiry.id,
      link: link.id,
      loan,
      notice: firstId((await member.call('GET /home')).notices),
      offer: firstId(comparison.offers),
      raise: raise.id,
      recordedRaise: recordedRaise.id,
      report: report.id,
      score: score.id,
      transaction,
      typedAccount: typedAccount.id,
      typedCard: typedCard.id,
      typedLoan: typedLoan.id,
      valuation: valuation.id,
      unspentRaise: await approveItems(system, member, ['income']),
      unspentRenewal: await approveItems(system, member, PAYMENT_ITEMS, 'renewal'),
      unspentLink: await linkTo('toss-bank'),
    },
  };
}
