import { type Offering, PROVIDERS } from '@csf/contract/config/offering';
import type { Config } from '@csf/contract/config/schemas';
import type {
  CreditDetail,
  CreditOverview,
  CreditStanding,
  LatestScore,
  Snapshot,
} from '@csf/contract/credit/schemas';
import type { Home } from '@csf/contract/home/schemas';
import type { ReplyOf } from '@csf/contract/client';
import { combineFreshness } from '@csf/contract/freshness/combine';
import { repaymentRate } from '@csf/contract/loans/repayment';
import type { Loan } from '@csf/contract/loans/schemas';
import type { User } from '@csf/contract/members/schemas';

/** The clock of every test starts here, at noon in Seoul. */
export const NOW = '2027-01-06T03:00:00.000Z';

export function aUser(changes: Partial<User> = {}): User {
  return {
    id: 'member-1',
    email: 'haneul@example.com',
    name: '김하늘',
    birthDate: '1994-03-15',
    phone: '01012345678',
    verifiedAt: '2026-12-01T00:00:00.000Z',
    isAgent: false,
    consents: { required_terms: true, credit_query: true, mydata: true, marketing: false },
    createdAt: '2026-12-01T00:00:00.000Z',
    ...changes,
  };
}

export function aScore(changes: Partial<LatestScore> = {}): LatestScore {
  return {
    id: 'snapshot-1',
    userId: 'member-1',
    score: 812,
    grade: 4,
    bureau: 'KCB',
    cause: 'check',
    fetchedAt: '2027-01-05T09:00:00.000Z',
    change: null,
    freshness: { sources: ['bureau'], asOf: '2027-01-05T09:00:00.000Z', gaps: [] },
    ...changes,
  };
}

export function aSnapshot(changes: Partial<Snapshot> = {}): Snapshot {
  const { change: _, freshness: __, ...snapshot } = aScore();
  return { ...snapshot, cause: 'check', ...changes };
}

/** Home's scores, the main bureau's first. */
export function anOverview(...scores: LatestScore[]): CreditOverview {
  const bureaus = scores.map((latest) => ({
    bureau: latest.bureau,
    latest,
    unscored: null,
    delay: null,
  }));
  return { latest: scores[0] ?? null, unscored: null, history: [], bureaus };
}

/** The reply of a server with one bureau. */
export function aCreditDetail(changes: Partial<Omit<CreditDetail, 'bureaus'>> = {}): CreditDetail {
  const standing: CreditStanding = { latest: aScore(), unscored: null, history: [] };
  const lists = { snapshots: [], ownScores: [], reasons: [], loans: [], cards: [] };
  const detail = {
    ...standing,
    ...lists,
    watch: { enabled: false, nextCheckAt: null },
    ...changes,
  };
  const { latest, unscored, history, snapshots, reasons } = detail;
  const bureau = latest?.bureau ?? 'KCB';
  return {
    ...detail,
    bureaus: [{ bureau, latest, unscored, history, snapshots, reasons, delay: null }],
  };
}

export function aLoanList(loans: Loan[], bureauChecked = true): ReplyOf<'GET /loans'> {
  return {
    items: loans.map((loan) => ({ ...loan, repaymentRate: repaymentRate(loan) })),
    nextCursor: null,
    outstanding: loans.reduce((sum, loan) => sum + loan.outstanding, 0),
    freshness: combineFreshness(loans.map(({ freshness }) => freshness)),
    bureauChecked,
  };
}

export function aLoan(changes: Partial<Loan> = {}): Loan {
  return {
    id: 'loan-1',
    accountId: null,
    institutionId: 'kakaobank',
    institutionName: '카카오뱅크',
    name: '신용대출',
    kind: 'credit',
    principal: 10_000_000,
    isPrincipalKnown: true,
    outstanding: 4_000_000,
    rate: 5.2,
    startDate: '2025-06-10',
    maturityDate: null,
    method: null,
    monthlyPayment: null,
    payingAccountId: null,
    nextDueDate: '2027-01-10',
    scheduledDueDate: '2027-01-10',
    daysPastDue: 0,
    overdueIsEstimate: false,
    source: 'bureau',
    freshness: { sources: ['bureau'], asOf: '2027-01-05T03:00:00.000Z', gaps: [] },
    ...changes,
  };
}

const EVERYTHING: Offering = { providers: [...PROVIDERS], hasAgents: true, hasProducts: true };

export const NO_PROVIDERS: Offering = { providers: [], hasAgents: false, hasProducts: false };

export function aHome(changes: Partial<Home> = {}): Home {
  return {
    ...EVERYTHING,
    user: aUser(),
    demoData: false,
    credit: anOverview(),
    overdueLoans: [],
    shortfalls: [],
    assets: null,
    nextStep: null,
    openRaise: null,
    notices: [],
    noticeCount: 0,
    ...changes,
  };
}

export function aConfig(changes: Partial<Config> = {}): Config {
  return {
    ...EVERYTHING,
    needsSetup: false,
    demoData: false,
    demo: null,
    bureau: 'KCB',
    operator: { name: 'Example Finance', contact: 'help@example.com' },
    ...changes,
  };
}
