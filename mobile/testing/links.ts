import type { Account, AccountTransaction } from '@csf/contract/accounts/schemas';
import type { Freshness } from '@csf/contract/freshness/schemas';
import type { AssetTotals } from '@csf/contract/home/schemas';
import { findInstitution, INSTITUTIONS } from '@csf/contract/institutions/directory';
import { mainIndustry } from '@csf/contract/links/linkable';
import type { LinkDetail } from '@csf/contract/links/schemas';
import { FakeClient } from './fake-client';
import { NOW } from './fixtures';

export const JUST_SYNCED: Freshness = { sources: ['link'], asOf: NOW, gaps: [] };

export function anAccount(changes: Partial<Account> = {}): Account {
  return {
    id: 'account-1',
    linkId: 'link-kakaobank',
    institutionId: 'kakaobank',
    kind: 'deposit',
    product: 'checking',
    name: '입출금통장',
    maskedNumber: '3333-**-**1234',
    balance: 500_000,
    foreignBalances: [],
    rate: 0.1,
    openedOn: '2024-05-02',
    maturesOn: null,
    debt: null,
    instalments: null,
    excluded: false,
    state: 'active',
    history: { status: 'complete', percent: 100, transactionCount: 12 },
    covered: [{ from: '2026-01-07', to: '2027-01-06' }],
    sources: [{ id: 'link-kakaobank', kind: 'link' }],
    freshness: JUST_SYNCED,
    ...changes,
  };
}

export function aTypedAccount(changes: Partial<Account> = {}): Account {
  return anAccount({
    id: 'typed-1',
    linkId: null,
    institutionId: null,
    kind: 'property',
    product: 'other',
    name: '전세 보증금',
    maskedNumber: '',
    balance: 150_000_000,
    rate: null,
    openedOn: null,
    covered: [],
    sources: [{ id: 'typed', kind: 'typed' }],
    freshness: { sources: ['typed'], asOf: NOW, gaps: [] },
    ...changes,
  });
}

export function aLink(changes: Partial<LinkDetail> = {}): LinkDetail {
  const { institutionId = 'kakaobank' } = changes;
  const institution = findInstitution(institutionId);
  if (!institution) throw new Error(`The directory has no ${institutionId}`);
  return {
    id: `link-${institutionId}`,
    userId: 'member-1',
    institutionId,
    institution,
    status: 'active',
    failure: null,
    retryAt: null,
    syncing: false,
    lastSyncAt: NOW,
    consent: { endsOn: '2028-01-06', backgroundSync: true, memos: true, merchantNames: true },
    pendingIndustries: [],
    createdAt: NOW,
    accounts: [anAccount()],
    cards: [],
    ...changes,
  };
}

export function someTotals(changes: Partial<AssetTotals> = {}): AssetTotals {
  const amounts = { deposit: 500_000, savings: 0, otherAssets: 0, loan: 0, netWorth: 500_000 };
  return {
    ...amounts,
    loanCoverage: 'complete',
    accountCount: 1,
    linkCount: 1,
    staleLinkCount: 0,
    lastSyncAt: NOW,
    freshness: JUST_SYNCED,
    ...changes,
  };
}

export function aTransaction(changes: Partial<AccountTransaction> = {}): AccountTransaction {
  return {
    id: 'row-1',
    accountId: 'account-1',
    postedAt: '2027-01-05T15:10:00.000Z',
    hasTime: true,
    type: 'withdrawal',
    currency: 'KRW',
    amount: -4_500,
    balance: 495_500,
    interest: null,
    memo: '동네 카페',
    note: null,
    channel: '체크카드',
    ...changes,
  };
}

/** Serves the directory in two pages, and these links with their accounts. */
export function withLinks(
  links: LinkDetail[],
  totals: Partial<AssetTotals> = {},
  client = new FakeClient(),
): FakeClient {
  const directory = INSTITUTIONS.filter(mainIndustry);
  return client
    .handle('GET /institutions', ({ query }) =>
      query?.cursor
        ? { items: directory.slice(100), nextCursor: null }
        : { items: directory.slice(0, 100), nextCursor: 'rest' },
    )
    .reply('GET /links', { items: links, nextCursor: null })
    .reply('POST /links/sync', { items: links, nextCursor: null })
    .handle('GET /links/:id', ({ params }) => {
      const link = links.find(({ id }) => id === params.id);
      if (!link) throw client.refusal('not_found');
      return link;
    })
    .reply('GET /accounts', {
      items: links.flatMap((link) => link.accounts),
      nextCursor: null,
      otherLoans: [],
      questions: [],
      totals: links.length > 0 ? someTotals(totals) : null,
    });
}
