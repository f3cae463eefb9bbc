import type { Category } from './categories';

export const MAX_MONTHLY_TARGET = 100_000_000;

export interface CategoryAmount {
  category: Category;
  amount: number;
}

/** Largest first. A category whose refunds cancel its purchases is left out. */
export function totalsByCategory(items: readonly CategoryAmount[]): CategoryAmount[] {
  const totals = new Map<Category, number>();
  for (const { category, amount } of items) {
    totals.set(category, (totals.get(category) ?? 0) + amount);
  }
  return [...totals]
    .map(([category, amount]) => ({ category, amount }))
    .filter(({ amount }) => amount > 0)
    .sort((first, second) => second.amount - first.amount);
}

/** Whole percent of the target spent, rounded down so that 100 means reached. It can pass 100. */
export function targetProgress(spent: number, monthlyTarget: number): number {
  return Math.floor((Math.max(spent, 0) * 100) / monthlyTarget);
}
