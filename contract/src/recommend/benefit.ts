import { totalsByCategory, type CategoryAmount } from '../cards/spending';
import { sumOf } from '../sums';
import { shiftMonth } from '../time/seoul';
import type { BenefitEstimate, BenefitLine, CatalogueCard } from './schemas';

const MONTHS_BACK = [3, 2, 1];
const TOP_COUNT = 3;

/** Of the three months before this one, those in which spending had begun by the first week. */
export function monthsToAverage(currentMonth: string, firstDay: string): string[] {
  const months = MONTHS_BACK.map((back) => shiftMonth(currentMonth, -back));
  return months.filter((month) => firstDay <= `${month}-07`);
}

export function averageByCategory(
  purchases: readonly CategoryAmount[],
  monthCount: number,
): CategoryAmount[] {
  return totalsByCategory(purchases).map(({ category, amount }) => ({
    category,
    amount: Math.round(amount / monthCount),
  }));
}

function benefitLineOf(card: CatalogueCard, { category, amount }: CategoryAmount): BenefitLine {
  const rate = card.categoryRates[category] ?? card.baseRate;
  // In whole hundredths of a percent, so that 0.7% of 100,000 is 700 and not 699.
  const benefit = Math.floor((amount * Math.round(rate * 100)) / 10_000);
  return { category, monthlySpend: amount, rate, benefit };
}

export function estimateBenefit(
  card: CatalogueCard,
  monthlySpend: readonly CategoryAmount[],
): BenefitEstimate {
  const working = monthlySpend
    .map((spend) => benefitLineOf(card, spend))
    .filter(({ benefit }) => benefit > 0)
    .sort((first, second) => second.benefit - first.benefit);
  const uncapped = sumOf(working, ({ benefit }) => benefit);
  const monthlyBenefit = Math.min(uncapped, card.monthlyCap ?? Infinity);
  return { monthlyBenefit, capped: monthlyBenefit < uncapped, working };
}

/** By monthly benefit. Between equals, the lower annual fee wins. */
export function topCards(
  catalogue: readonly CatalogueCard[],
  monthlySpend: readonly CategoryAmount[],
): (CatalogueCard & BenefitEstimate)[] {
  return catalogue
    .map((card) => ({ ...card, ...estimateBenefit(card, monthlySpend) }))
    .sort((a, b) => b.monthlyBenefit - a.monthlyBenefit || a.annualFee - b.annualFee)
    .slice(0, TOP_COUNT);
}
