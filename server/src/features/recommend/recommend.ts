import type { Coverage } from '@csf/contract/cards/schemas';
import { combineFreshness } from '@csf/contract/freshness/combine';
import { coversMonth } from '@csf/contract/ledger/periods';
import { averageByCategory, monthsToAverage, topCards } from '@csf/contract/recommend/benefit';
import type { Recommendation } from '@csf/contract/recommend/schemas';
import { sumOf } from '@csf/contract/sums';
import { seoulMonth } from '@csf/contract/time/seoul';
import type { ReadCall } from '../../platform/http/call';
import { fetchCardCatalogue } from '../../providers/card-catalogue/client';
import { coverageOf, coverageOfSum, coveredDays, purchasesFreshness } from '../cards/service';
import {
  firstCardDay,
  isLive,
  type Ledger,
  loadLedger,
  periodOfMonths,
  readMonths,
  spendersIn,
} from '../ledger/service';

type Basis = Pick<Recommendation, 'months' | 'coverage' | 'freshness'>;

function nothingYet(status: Recommendation['status'], basis: Basis): Recommendation {
  return {
    ...basis,
    status,
    items: [],
    nextCursor: null,
    months: [],
    monthlySpend: [],
    unnamedSpend: 0,
  };
}

/** Whole months only: those known for every card, or failing that, for any. */
function basisOf(ledger: Ledger, firstDay: string | null, now: Date): Basis {
  const cards = spendersIn(ledger);
  const freshness = combineFreshness(
    cards.filter(isLive).map((card) => purchasesFreshness(ledger, card, now)),
  );
  const coverageIn = (month: string): Coverage =>
    coverageOf(ledger, periodOfMonths(month, month), now);
  const currentMonth = seoulMonth(now);
  if (coverageIn(currentMonth) === 'fetching')
    return { months: [], coverage: 'fetching', freshness };

  const recent = firstDay ? monthsToAverage(currentMonth, firstDay) : [];
  const whole = recent.filter((month) => coverageIn(month) === 'complete');
  if (whole.length > 0 || recent.length === 0)
    return { months: whole, coverage: 'complete', freshness };
  const months = recent.filter((month) =>
    cards.some((card) => coversMonth(coveredDays(ledger, card, now), month)),
  );
  return { months, coverage: 'partial', freshness };
}

export async function recommendCards(call: ReadCall): Promise<Recommendation> {
  const { context, member } = call;
  const ledger = await loadLedger(context.db, member);
  const basis = basisOf(ledger, await firstCardDay(context.db, ledger), context.clock.now());
  const { months } = basis;
  if (spendersIn(ledger).length === 0) return nothingYet('no_cards', basis);
  // An average over half-fetched months would be too low.
  if (basis.coverage === 'fetching') return nothingYet('fetching', basis);

  const figures = await readMonths(context.db, member, ledger, 'figures', months);
  const spent = sumOf(figures, (month) => month.spent);
  const unnamed = sumOf(figures, (month) => month.unnamed);
  if (spent <= 0) return nothingYet('no_spending', basis);
  if (unnamed === spent) return nothingYet('no_merchant_names', basis);

  const monthlySpend = averageByCategory(
    figures.flatMap(({ categories }) => categories),
    months.length,
  );
  const best = topCards(await fetchCardCatalogue(context, call.signal), monthlySpend);
  return {
    ...basis,
    coverage: coverageOfSum(basis.coverage, figures),
    status: 'ready',
    items: best.map(({ baseRate, categoryRates, ...card }) => card),
    nextCursor: null,
    monthlySpend,
    unnamedSpend: Math.round(unnamed / months.length),
  };
}
