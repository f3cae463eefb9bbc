import type { Coverage } from '@csf/contract/cards/schemas';
import { totalOf } from '@csf/contract/cards/spending';
import { averageByCategory, monthsToAverage, topCards } from '@csf/contract/recommend/benefit';
import type { Recommendation } from '@csf/contract/recommend/schemas';
import { seoulMonth, shiftMonth } from '@csf/contract/time/seoul';
import type { ReadCall } from '../../platform/http/call';
import { fetchCardCatalogue } from '../../providers/card-catalogue/client';
import { categorised, coverageOf } from '../cards/service';
import {
  cardSpending,
  firstCardMonth,
  loadLedger,
  periodOfMonths,
  spendersIn,
} from '../ledger/service';

function nothingYet(status: Recommendation['status'], coverage: Coverage): Recommendation {
  return {
    status,
    items: [],
    nextCursor: null,
    months: [],
    monthlySpend: [],
    unnamedSpend: 0,
    coverage,
  };
}

export async function recommendCards(call: ReadCall): Promise<Recommendation> {
  const { context, member } = call;
  const now = context.clock.now();
  const currentMonth = seoulMonth(now);
  const ledger = await loadLedger(context.db, member);
  const firstMonth = await firstCardMonth(context.db, ledger);
  const months = firstMonth ? monthsToAverage(currentMonth, firstMonth) : [];
  const toMonth = months.at(-1) ?? shiftMonth(currentMonth, -1);
  const fromMonth = months[0] ?? toMonth;
  const coverage = coverageOf(ledger, periodOfMonths(fromMonth, toMonth), now);
  if (spendersIn(ledger).length === 0) return nothingYet('no_cards', coverage);
  // An average over half-fetched months would be too low.
  if (coverage === 'fetching') return nothingYet('fetching', coverage);
  if (months.length === 0) return nothingYet('no_spending', coverage);

  const spending = await cardSpending(context.db, member, ledger, { fromMonth, toMonth });
  const spent = totalOf(spending);
  const unnamed = totalOf(spending.filter(({ merchant }) => merchant === null));
  if (spent <= 0) return nothingYet('no_spending', coverage);
  if (unnamed === spent) return nothingYet('no_merchant_names', coverage);

  const monthlySpend = averageByCategory(categorised(spending), months.length);
  const best = topCards(await fetchCardCatalogue(context, call.signal), monthlySpend);
  return {
    status: 'ready',
    items: best.map(({ baseRate, categoryRates, ...card }) => card),
    nextCursor: null,
    months,
    monthlySpend,
    unnamedSpend: Math.round(unnamed / months.length),
    coverage,
  };
}
