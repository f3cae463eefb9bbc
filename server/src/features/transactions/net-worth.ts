import { combineFreshness } from '@csf/contract/freshness/combine';
import { joinPeriods } from '@csf/contract/ledger/periods';
import { seoulDay, seoulMonth, shiftMonth } from '@csf/contract/time/seoul';
import { TREND_MONTHS, trendOf, worthByMonth } from '@csf/contract/transactions/net-worth';
import type { NetWorthTrend } from '@csf/contract/transactions/schemas';
import type { ReadCall } from '../../platform/http/call';
import { debtsOf } from '../debts/service';
import { freshnessOf, isLive, loadLedger, readMonths, wholeDaysOf } from '../ledger/service';

export async function netWorthTrend(call: ReadCall): Promise<NetWorthTrend> {
  const { context, member } = call;
  const now = context.clock.now();
  const thisMonth = seoulMonth(now);
  const months = Array.from({ length: TREND_MONTHS }, (_, index) =>
    shiftMonth(thisMonth, index + 1 - TREND_MONTHS),
  );
  const ledger = await loadLedger(context.db, member);
  const balances = await readMonths(context.db, member, ledger, 'balances', months);

  const accounts = ledger.books.flatMap((book) => {
    const { id, facts, state, excluded, newest, holdings } = book;
    if (facts.type === 'card' || excluded || state === 'not_consented') return [];
    const worth = worthByMonth(months, {
      facts,
      asOf: newest.asOf && seoulDay(newest.asOf),
      isClosed: state === 'closed',
      covered: joinPeriods(holdings.flatMap(wholeDaysOf)),
      balances: balances.map((month) => month[id]),
    });
    return { book, facts, worth };
  });
  const { sums, counted } = trendOf(accounts, TREND_MONTHS);

  // As in the totals, what is owed is the debts' to say.
  const countedIds = new Set(counted.map(({ book }) => book.id));
  const isSettled = (id: string | null): boolean =>
    ledger.books.some((book) => book.id === id && (book.excluded || countedIds.has(id)));
  const assets = accounts
    .filter(
      ({ book, facts }) =>
        !countedIds.has(book.id) && isLive(book) && facts.kind !== 'loan' && facts.balance !== 0,
    )
    .map(({ book, facts }) => ({ id: book.id, name: facts.name, amount: facts.balance }));
  const debts = debtsOf(await call.summaries())
    .loans.filter(({ accountId, outstanding }) => outstanding > 0 && !isSettled(accountId))
    .map(({ id, name, outstanding }) => ({ id, name, amount: -outstanding }));
  return {
    months: months.map((month, index) => ({ month, netWorth: sums[index] ?? null })),
    leftOut: [...assets, ...debts].sort(
      (first, second) => Math.abs(second.amount ?? 0) - Math.abs(first.amount ?? 0),
    ),
    freshness: combineFreshness(
      counted.flatMap(({ book }) => (isLive(book) ? freshnessOf(ledger, book, now) : [])),
    ),
  };
}
