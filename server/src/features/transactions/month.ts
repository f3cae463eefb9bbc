import { combineFreshness } from '@csf/contract/freshness/combine';
import { touchesMonth } from '@csf/contract/ledger/periods';
import { seoulMonth, shiftMonth } from '@csf/contract/time/seoul';
import type { MonthFlow, MonthFlows } from '@csf/contract/transactions/schemas';
import type { ReadCall } from '../../platform/http/call';
import { coverageOf, coverageOfSum, coveredDays, purchasesFreshness } from '../cards/service';
import {
  type Book,
  isLive,
  type Ledger,
  loadLedger,
  periodOfMonths,
  readMonths,
} from '../ledger/service';

/** Those whose rows make a month's sums. One that is only a balance has no rows to miss. */
function booksWithRows({ books }: Ledger): Book[] {
  return books.filter(({ facts, excluded, covered, holdings }) => {
    const isCounted = facts.type === 'card' || (!excluded && facts.product !== 'loan');
    return isCounted && (covered.length > 0 || holdings.some(({ source }) => source === 'link'));
  });
}

export async function monthFlows(call: ReadCall, asked: string | undefined): Promise<MonthFlows> {
  const { context, member } = call;
  const now = context.clock.now();
  const month = asked ?? seoulMonth(now);
  const months = [month, month > '1900-01' ? shiftMonth(month, -1) : month];
  const ledger = await loadLedger(context.db, member);
  const books = booksWithRows(ledger);
  const figures = await readMonths(context.db, member, ledger, 'figures', months);

  function flowOf(index: number): MonthFlow {
    const [each = month, sums] = [months[index], figures[index]];
    const told = books.filter((book) => touchesMonth(coveredDays(ledger, book, now), each));
    const open = books.filter(({ facts }) => !facts.openedOn || facts.openedOn.slice(0, 7) <= each);
    const ofDays = coverageOf(ledger, periodOfMonths(each, each), now, open);
    const known = told.length > 0 ? sums : undefined;
    return {
      month: each,
      moneyIn: known && told.some(({ facts }) => facts.type === 'account') ? known.income : null,
      moneyOut: known ? known.spent + known.payments : null,
      regular: null,
      unknownCardBills: sums?.unknownCardBills ?? 0,
      coverage: coverageOfSum(ofDays, sums ? [sums] : []),
      isOver: each < seoulMonth(now),
    };
  }
  return {
    current: flowOf(0),
    previous: flowOf(1),
    freshness: combineFreshness(
      books.filter(isLive).map((book) => purchasesFreshness(ledger, book, now)),
    ),
  };
}
