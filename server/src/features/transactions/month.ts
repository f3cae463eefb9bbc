import { combineFreshness } from '@csf/contract/freshness/combine';
import { touchesMonth } from '@csf/contract/ledger/periods';
import { seoulMonth, shiftMonth } from '@csf/contract/time/seoul';
import type { MonthFlow, MonthFlows } from '@csf/contract/transactions/schemas';
import { regularPaidIn } from '@csf/contract/upcoming/regular-items';
import type { ReadCall } from '../../platform/http/call';
import { coverageOf, coverageOfSum, coveredDays, purchasesFreshness } from '../cards/service';
import {
  type Book,
  isLive,
  type Ledger,
  loadLedger,
  lostSourceGaps,
  periodOfMonths,
  readMonths,
} from '../ledger/service';
import { loadKnowledge } from '../upcoming/service';

/** Those whose rows make a month's sums. One that is only a balance has no rows to miss. */
function booksWithRows({ books }: Ledger): Book[] {
  return books.filter(({ facts, excluded, covered, holdings }) => {
    const isCounted = facts.type === 'card' || (!excluded && facts.product !== 'loan');
    return isCounted && (covered.length > 0 || holdings.some(({ source }) => source === 'link'));
  });
}

/** The present month, or for files that end sooner, the last that they reach. */
function latestMonth(ledger: Ledger, books: Book[], now: Date): string {
  const ends = books.flatMap((book) => coveredDays(ledger, book, now).at(-1)?.to ?? []);
  return ends.sort().at(-1)?.slice(0, 7) ?? seoulMonth(now);
}

export async function monthFlows(call: ReadCall, asked: string | undefined): Promise<MonthFlows> {
  const { context, member } = call;
  const now = context.clock.now();
  const ledger = await loadLedger(context.db, member);
  const books = booksWithRows(ledger);
  const month = asked ?? latestMonth(ledger, books, now);
  const months = [month, month > '1900-01' ? shiftMonth(month, -1) : month];
  const figures = await readMonths(context.db, member, ledger, 'figures', months);
  const knowledge = await loadKnowledge(context, context.db, member, ledger);
  const knowsHabits = knowledge.habits.monthlySpending !== null;

  function flowOf(index: number): MonthFlow {
    const [each = month, sums] = [months[index], figures[index]];
    const told = books.filter((book) => touchesMonth(coveredDays(ledger, book, now), each));
    const open = books.filter(({ facts }) => !facts.openedOn || facts.openedOn.slice(0, 7) <= each);
    const ofDays = coverageOf(ledger, periodOfMonths(each, each), now, open);
    const known = told.length > 0 ? sums : undefined;
    const hasAccounts = told.some(({ facts }) => facts.type === 'account');
    return {
      month: each,
      moneyIn: known && hasAccounts ? known.income : null,
      moneyOut: known ? known.spent + known.payments : null,
      regular: hasAccounts && knowsHabits ? regularPaidIn(knowledge, each) : null,
      unknownCardBills: sums?.unknownCardBills ?? 0,
      coverage: coverageOfSum(ofDays, sums ? [sums] : []),
      isOver: each < seoulMonth(now),
    };
  }
  return {
    current: flowOf(0),
    previous: flowOf(1),
    firstMonth:
      books.flatMap(({ covered }) => covered[0]?.from.slice(0, 7) ?? []).sort()[0] ??
      seoulMonth(now),
    currentMonth: seoulMonth(now),
    freshness: combineFreshness([
      ...books.filter(isLive).map((book) => purchasesFreshness(ledger, book, now)),
      { sources: [], asOf: null, gaps: lostSourceGaps(ledger) },
    ]),
  };
}
