import type { Account, AccountTransaction } from '@csf/contract/accounts/schemas';
import type { HeldCard } from '@csf/contract/cards/held-card';
import type { Card, CardTransaction, MonthOfCards } from '@csf/contract/cards/schemas';
import { PROVIDERS } from '@csf/contract/config/offering';
import type { CreditOverview, CreditStanding, LatestScore } from '@csf/contract/credit/schemas';
import type { Freshness, SourceKind } from '@csf/contract/freshness/schemas';
import type { AssetTotals, Home } from '@csf/contract/home/schemas';
import type { Loan } from '@csf/contract/loans/schemas';
import type { RaiseOverview, RaiseRequest } from '@csf/contract/raise/schemas';
import type { Page } from '@csf/contract/route';
import { seoulDay } from '@csf/contract/time/seoul';

/** When the figures of an old cache were read from the bureau, and from the links. */
export interface Dates {
  bureau: string;
  link: string;
}

/** Gives today's shape of a reply that the first release stored. It may lack any field added since. */
type Upgrade = (released: never, dates: Dates) => unknown;

function readFrom(source: SourceKind, asOf: string, isWhole = true): Freshness {
  const gaps = isWhole ? [] : [{ kind: 'failed', linkId: null, institutionId: null } as const];
  return { sources: [source], asOf, gaps };
}

function score(old: LatestScore): LatestScore {
  return { ...old, freshness: readFrom('bureau', old.fetchedAt) };
}

/** The first release had one bureau, and named it only beside a score. */
function standing<Standing extends CreditStanding>(old: Standing): Standing & CreditOverview {
  const latest = old.latest && score(old.latest);
  const bureaus = latest ? [{ ...old, latest, bureau: latest.bureau, delay: null }] : [];
  return { ...old, latest, bureaus };
}

function loans(old: Loan[], dates: Dates): Loan[] {
  return old.map((loan) => {
    const source = loan.source === 'bureau' ? 'bureau' : 'link';
    return {
      ...loan,
      isPrincipalKnown: true,
      maturityDate: null,
      method: null,
      monthlyPayment: null,
      payingAccountId: null,
      scheduledDueDate: loan.nextDueDate,
      freshness: readFrom(source, dates[source]),
    };
  });
}

function totals(old: AssetTotals | null, dates: Dates): AssetTotals | null {
  return (
    old && {
      ...old,
      otherAssets: 0,
      loanCoverage: 'complete',
      // Only whether it is zero is ever shown.
      accountCount: old.linkCount,
      freshness: readFrom('link', old.lastSyncAt ?? dates.link, old.staleLinkCount === 0),
    }
  );
}

function account(old: Account, dates: Dates): Account {
  return {
    ...old,
    covered: [],
    sources: old.linkId ? [{ id: old.linkId, kind: 'link' }] : [],
    freshness: readFrom('link', dates.link, old.state !== 'failed'),
  };
}

function card(old: Card, firstMonth: string, dates: Dates): Card {
  const covered = [{ from: `${firstMonth}-01`, to: seoulDay(dates.link) }];
  return { ...old, covered, freshness: readFrom('link', dates.link, old.linkStatus === 'active') };
}

function withAccounts(old: { accounts: Account[] }, dates: Dates): object {
  return { ...old, accounts: old.accounts.map((each) => account(each, dates)) };
}

function raiseRequest(old: RaiseRequest): RaiseRequest {
  const { consent, status, pointsGained, progress, scoreMove, finishedAt } = old;
  const { bureau } = consent;
  return {
    ...old,
    consent: { ...consent, bureaus: [bureau] },
    bureaus: [{ bureau, status, pointsGained, progress, scoreMove, finishedAt }],
  };
}

function raiseOverview(old: RaiseOverview): RaiseOverview {
  const { bureau, items, openRequestId, pointsInForce, renewal } = old;
  return {
    ...old,
    bureaus: [{ bureau, items, openRequestId, pointsInForce }],
    renewal: renewal && { ...renewal, bureaus: [bureau] },
  };
}

function eachItem<Item>(upgrade: (item: Item) => Item): Upgrade {
  return (old: { pages: Page<Item>[] }) => ({
    ...old,
    pages: old.pages.map((page) => ({ ...page, items: page.items.map(upgrade) })),
  });
}

/** By endpoint. One whose reply has not changed needs none. */
export const FROM_VERSION_1: Partial<Record<string, Upgrade>> = {
  home: (old: Home, dates): Home => ({
    ...old,
    providers: [...PROVIDERS],
    hasAgents: true,
    hasProducts: true,
    credit: standing(old.credit),
    overdueLoans: loans(old.overdueLoans, dates),
    assets: totals(old.assets, dates),
    nextStep: null,
    shortfalls: [],
    noticeCount: old.notices.length,
  }),
  credit: (old: CreditStanding & { loans: Loan[]; cards: HeldCard[] }, dates) => ({
    ...standing(old),
    ownScores: [],
    watch: { enabled: false, nextCheckAt: null },
    cards: old.cards.map((each) => {
      const source = each.source === 'link' ? 'link' : 'bureau';
      return { ...each, maskedNumber: '', freshness: readFrom(source, dates[source]) };
    }),
    loans: loans(old.loans, dates),
  }),
  loans: (old: Page<Loan>, dates) => {
    const items = loans(old.items, dates);
    const sources = [...new Set(items.flatMap(({ freshness }) => freshness.sources))];
    const [asOf = dates.bureau] = items.map(({ freshness }) => freshness.asOf).sort();
    return { ...old, items, freshness: { sources, asOf, gaps: [] } };
  },
  holdings: (old: { accounts: Account[]; totals: AssetTotals | null }, dates) => ({
    ...withAccounts(old, dates),
    totals: totals(old.totals, dates),
    otherLoans: [],
    questions: [],
  }),
  account,
  link: withAccounts,
  raiseOverview,
  raiseRequest,
  raiseHistory: eachItem(raiseRequest),
  accountHistory: eachItem<AccountTransaction>((old) => ({ ...old, note: null })),
  cards: (old: MonthOfCards, dates) => ({
    ...old,
    items: old.items.map((each) => card(each, old.firstMonth, dates)),
  }),
  recommendation: (old: object, dates) => ({ ...old, freshness: readFrom('link', dates.link) }),
  cardTransactions: eachItem<CardTransaction>((old) => ({ ...old, hasTime: true })),
};
