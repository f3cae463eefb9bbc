import type { Category } from '../cards/categories';
import type { CategoryAmount } from '../cards/spending';
import { issuerNamedBy } from '../institutions/brands';
import { WON } from '../ledger/entries';
import type { Held, Line } from '../ledger/lines';
import { awaitsWon, wonSpent } from '../ledger/purchases';

/** A month's sums in won. No own transfer or card bill is in spending, income or payments. */
export interface MonthFigures {
  spent: number;
  /** By the id of each card that was used. */
  spentOn: Record<string, number>;
  categories: CategoryAmount[];
  /** The part of `spent` whose merchant is not known. */
  unnamed: number;
  /** A purchase abroad is not in the sums yet. */
  awaitsWon: boolean;
  income: number;
  /** What left the accounts, other than for the purchases above. */
  payments: number;
  /** Bills of a credit card that the ledger lacks, so that what they paid for is in no sum. */
  unknownCardBills: number;
}

export interface CountedLine extends Line<Held & { excluded: boolean }> {
  category: Category | undefined;
}

/** What the row adds to the month's money out. An excluded account gives only its purchases. */
function wonOut({ role, book, entry }: CountedLine): number {
  if (role === 'purchase') return wonSpent(entry);
  return role === 'payment' && !book.excluded && entry.currency === WON ? -entry.amount : 0;
}

function paysUnknownCard({ role, book, entry }: CountedLine, issuers: (string | null)[]): boolean {
  if (role !== 'card_bill' || book.facts.type === 'card' || book.excluded) return false;
  const issuer = issuerNamedBy(entry.memo ?? '');
  return issuer ? !issuers.includes(issuer) : issuers.length === 0;
}

export function figuresOf(lines: readonly CountedLine[], books: readonly Held[]): MonthFigures {
  const issuers = books
    .filter(({ facts, covered }) => facts.kind === 'credit' && covered.length > 0)
    .map(({ institutionId }) => institutionId);
  const sums = {
    spent: 0,
    unnamed: 0,
    awaitsWon: false,
    income: 0,
    payments: 0,
    unknownCardBills: 0,
  };
  const spentOn: MonthFigures['spentOn'] = {};
  const categories = new Map<Category, number>();
  for (const line of lines) {
    const { role, book, entry, category } = line;
    const won = wonOut(line);
    if (category) {
      sums.spent += won;
      if (entry.memo === undefined) sums.unnamed += won;
      sums.awaitsWon ||= awaitsWon(entry);
      spentOn[book.id] = (spentOn[book.id] ?? 0) + won;
      categories.set(category, (categories.get(category) ?? 0) + won);
      continue;
    }
    sums.payments += won;
    if (role === 'income' && !book.excluded && entry.currency === WON) sums.income += entry.amount;
    if (paysUnknownCard(line, issuers)) sums.unknownCardBills -= entry.amount;
  }
  return {
    ...sums,
    spentOn,
    categories: [...categories].map(([category, amount]) => ({ category, amount })),
  };
}
