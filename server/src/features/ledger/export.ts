import type { Account, AccountState } from '@csf/contract/accounts/schemas';
import { type Category, CATEGORY_NAMES } from '@csf/contract/cards/categories';
import type { Freshness } from '@csf/contract/freshness/schemas';
import type { Entry } from '@csf/contract/ledger/entries';
import type { CardFacts } from '@csf/contract/ledger/holdings';
import { wonSpent } from '@csf/contract/ledger/purchases';
import {
  type Column,
  defineExport,
  institutionWords,
  SOURCE_WORDS,
} from '../../platform/export-part';
import { asAccount, freshnessOf } from './accounts/present';
import { loadPairings } from './accounts/repository';
import { loadTargets } from './accounts/targets-repository';
import { type Book, loadLedger } from './books';
import { loadEdits } from './categories/repository';
import { type BookLine, everyDayOfLines } from './days/lines';
import { ALL_TIME } from './days/merged';
import { daysOf, periodOfMonths } from './days/places';
import { storedMonths } from './days/repository';
import {
  cardTargets,
  categoryEdits,
  historyDays,
  ledgerAccounts,
  ledgerHoldings,
  ledgerPairings,
  ledgerSources,
} from './tables';
import { KIND_WORDS, STATE_WORDS, typeWords } from './export-words';

interface Held {
  id: string;
  institutionId: string | null;
  name: string;
  maskedNumber: string;
  kind: keyof typeof KIND_WORDS;
  state: AccountState;
  freshness: Freshness;
}

const NAMING: Column<Held>[] = [
  { ko: '금융사', en: 'Institution', cell: (row) => institutionWords(row.institutionId) },
  { ko: '이름', en: 'Name', cell: (row) => row.name },
  { ko: '번호', en: 'Number', cell: (row) => row.maskedNumber },
  { ko: '종류', en: 'Kind', cell: (row) => KIND_WORDS[row.kind] },
];

const STANDING: Column<Held>[] = [
  { ko: '상태', en: 'State', cell: (row) => STATE_WORDS[row.state] },
  {
    ko: '출처',
    en: 'Source',
    cell: ({
      freshness: {
        sources: [first],
      },
    }) => first && SOURCE_WORDS[first],
  },
  { ko: '기준 시각', en: 'As of', holds: 'instant', cell: (row) => row.freshness.asOf },
  { ko: '식별자', en: 'Id', cell: (row) => row.id },
];

const accounts = defineExport<Account>({
  name: 'accounts',
  tables: [ledgerSources, ledgerAccounts, ledgerHoldings],
  async rows({ context, member }) {
    const ledger = await loadLedger(context.db, member);
    return ledger.books.flatMap((book) => asAccount(ledger, book, context.clock.now()));
  },
  columns: [
    ...NAMING,
    { ko: '잔액', en: 'Balance', cell: (row) => row.balance },
    {
      ko: '외화 잔액',
      en: 'Foreign balances',
      cell: (row) =>
        row.foreignBalances.map((each) => `${each.currency} ${each.amount}`).join(', '),
    },
    { ko: '금리(%)', en: 'Rate (%)', cell: (row) => row.rate },
    { ko: '개설일', en: 'Opened', holds: 'day', cell: (row) => row.openedOn },
    { ko: '만기일', en: 'Matures', holds: 'day', cell: (row) => row.maturesOn },
    { ko: '합계에서 제외', en: 'Left out of totals', cell: (row) => row.excluded },
    ...STANDING,
  ],
});

const cards = defineExport<Held & CardFacts & { monthlyTarget: number | null }>({
  name: 'cards',
  tables: [cardTargets],
  async rows({ context, member }) {
    const ledger = await loadLedger(context.db, member);
    const targets = await loadTargets(context.db, member);
    return ledger.books.flatMap((book) => {
      const { id, institutionId, facts, state, covered } = book;
      if (facts.type !== 'card') return [];
      const freshness = freshnessOf(ledger, book, context.clock.now());
      return {
        id,
        institutionId,
        ...facts,
        state,
        covered,
        monthlyTarget: targets.get(id) ?? null,
        freshness,
      };
    });
  },
  columns: [
    ...NAMING,
    { ko: '한도', en: 'Limit', cell: (row) => row.limit },
    { ko: '사용 금액', en: 'Used', cell: (row) => row.used },
    { ko: '월 목표', en: 'Monthly target', cell: (row) => row.monthlyTarget },
    { ko: '발급일', en: 'Issued', holds: 'day', cell: (row) => row.openedOn },
    ...STANDING,
  ],
});

/** An account with debit purchases can have a target too. */
const targets = defineExport({
  name: 'spendingTargets',
  tables: [cardTargets],
  rows: async ({ context, member }) =>
    [...(await loadTargets(context.db, member))].map(([id, monthlyTarget]) => ({
      id,
      monthlyTarget,
    })),
});

interface Transaction extends Entry {
  accountId: string;
  accountName: string;
  institutionId: string | null;
  /** An account's row for a debit purchase that its card lists too. */
  isAlsoOnCard?: true;
  /** The won that it adds to its month's spending. */
  spent?: number | undefined;
  category?: Category | undefined;
}

/** An object that begins with a spread and then grows costs V8 ten times as much. */
function rowOn({ id, facts, institutionId }: Book, entry: Entry, category?: Category): Transaction {
  const spent = category && wonSpent(entry);
  return { accountId: id, accountName: facts.name, institutionId, ...entry, spent, category };
}

function rowsOf({ book, entry, category, paidFrom }: BookLine): Transaction[] {
  const row = rowOn(book, entry, category);
  return paidFrom ? [row, { ...rowOn(paidFrom.book, paidFrom.entry), isAlsoOnCard: true }] : [row];
}

const transactions = defineExport<Transaction>({
  name: 'transactions',
  tables: [historyDays],
  async *rows({ context, member }) {
    const ledger = await loadLedger(context.db, member);
    for (const month of await storedMonths(context.db, member.id, ALL_TIME)) {
      const days = daysOf(periodOfMonths(month, month));
      for await (const { lines } of everyDayOfLines(context.db, member, ledger, { days }))
        yield lines.flatMap(rowsOf);
    }
  },
  columns: [
    { ko: '날짜', en: 'Date', holds: 'day', cell: (row) => row.day },
    { ko: '시각', en: 'Time', holds: 'time', cell: (row) => row.time },
    { ko: '금융사', en: 'Institution', cell: (row) => institutionWords(row.institutionId) },
    { ko: '계좌·카드', en: 'Account or card', cell: (row) => row.accountName },
    { ko: '구분', en: 'Type', cell: typeWords },
    { ko: '내용', en: 'Description', cell: (row) => row.memo },
    { ko: '금액', en: 'Amount', cell: (row) => row.amount },
    { ko: '통화', en: 'Currency', cell: (row) => row.currency },
    { ko: '거래 후 잔액', en: 'Balance after', cell: (row) => row.balance },
    { ko: '환불받은 금액', en: 'Refunded', cell: (row) => row.refunded },
    { ko: '승인 취소', en: 'Voided', cell: (row) => row.isVoid },
    { ko: '할부 개월', en: 'Instalments', cell: (row) => row.instalments },
    { ko: '현지 금액', en: 'Foreign amount', cell: (row) => row.foreign?.amount },
    { ko: '현지 통화', en: 'Foreign currency', cell: (row) => row.foreign?.currency },
    { ko: '거래 방식', en: 'Channel', cell: (row) => row.channel },
    { ko: '거래 상대', en: 'Counterparty', cell: (row) => row.counterparty?.name },
    { ko: '거래·승인 번호', en: 'Reference', cell: (row) => row.reference },
    { ko: '메모', en: 'Note', cell: (row) => row.note },
    { ko: '카드 내역과 중복', en: 'Also listed under its card', cell: (row) => row.isAlsoOnCard },
    { ko: '소비 반영 금액', en: 'Counted as spending', cell: (row) => row.spent },
    { ko: '카테고리', en: 'Category', cell: (row) => row.category && CATEGORY_NAMES[row.category] },
    { ko: '계좌·카드 식별자', en: 'Account or card id', cell: (row) => row.accountId },
  ],
});

/** What the member answered when asked whether two accounts are one. */
const pairings = defineExport({
  name: 'pairings',
  tables: [ledgerPairings],
  async rows({ context, member }) {
    const holdings = (await loadLedger(context.db, member)).books.flatMap((book) => book.holdings);
    const { answers } = await loadPairings(context.db, member);
    return answers
      .filter(({ isSame }) => isSame !== null)
      .map(({ keys, isSame }) => ({
        isSame,
        between: keys.map((key) => {
          const holding = holdings.find((each) => each.key === key);
          return holding ? { accountId: holding.account?.id, name: holding.facts.name } : null;
        }),
      }));
  },
});

const edits = defineExport({
  name: 'categoryEdits',
  tables: [categoryEdits],
  rows: ({ context, member }) => loadEdits(context.db, member),
});

export const ledgerExports = [accounts, cards, targets, transactions, edits, pairings];
