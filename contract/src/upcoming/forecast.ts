import { combineFreshness } from '../freshness/combine';
import { isOverdue } from '../loans/overdue';
import type { Loan } from '../loans/schemas';
import { sumOf } from '../sums';
import { addDays } from '../time/seoul';
import { billItems } from './bill-items';
import { type Expected, isCreditCard, joinFindings, type Knowledge } from './held';
import { instalmentsOf } from './instalments';
import { latenessOf } from './lateness';
import { BALANCE_DAYS_CURRENT, DAYS_AHEAD } from './limits';
import { loanItems, payerOf } from './loan-items';
import { coverFinder, type Projection, projectAccounts } from './projection';
import { regularItems } from './regular-items';
import type { LateLoan, Upcoming, UpcomingItem } from './schemas';

/** 개인채무자보호법: below this principal, a borrower may ask the lender to adjust the debt. */
const MAY_ASK_LENDER_BELOW = 30_000_000;

export interface Forecast extends Omit<Upcoming, 'wantsTexts' | 'accounts'> {
  projections: Projection[];
}

function asItem({ isIncoming: _, isPaid: __, isUnsure: ___, ...item }: Expected): UpcomingItem {
  const isCertain = item.basis === 'issuer' || item.basis === 'typed';
  return { ...item, isEstimate: !isCertain };
}

function lateLoanOf(
  known: Knowledge,
  loan: Loan,
  today: string,
  cover: ReturnType<typeof coverFinder>,
): LateLoan {
  const { evidence, accountId } = payerOf(known, loan);
  const missed = instalmentsOf(loan, evidence, today);
  const basis = missed[0]?.basis ?? 'unknown';
  const amount = basis === 'unknown' ? null : sumOf(missed, (each) => each.amount ?? 0);
  // The least that is owed is no ground for saying that an account is enough.
  const isSized = amount !== null && basis !== 'interest_only';
  return {
    loan,
    ...latenessOf(loan.nextDueDate ?? today, today),
    missedCount: Math.max(1, missed.length),
    amount,
    basis,
    coverAccountId: isSized ? cover(amount, accountId) : null,
    canAskLender: loan.isPrincipalKnown && loan.principal < MAY_ASK_LENDER_BELOW,
  };
}

function issuersWithoutBills({ issuers, held }: Knowledge): string[] {
  const hasLinkedCard = (id: string): boolean =>
    held.some(
      (each) => each.institutionId === id && each.isOpen && each.isLinked && isCreditCard(each),
    );
  return issuers
    .filter(({ institutionId, billing }) =>
      billing ? !billing.isConsented : hasLinkedCard(institutionId),
    )
    .map(({ institutionId }) => institutionId);
}

function freshnessOf(
  { loans, issuers, held }: Knowledge,
  items: UpcomingItem[],
): Upcoming['freshness'] {
  const sources = items.flatMap(
    ({ id, kind, institutionId, accountId }): Pick<Upcoming, 'freshness'>[] => {
      if (kind === 'loan') return loans.filter((loan) => loan.id === id);
      const linked = issuers.filter((each) => each.billing && each.institutionId === institutionId);
      if (linked.length > 0) return linked;
      return held.filter(
        (each) =>
          each.id === accountId ||
          (kind === 'card_bill' && isCreditCard(each) && each.institutionId === institutionId),
      );
    },
  );
  return combineFreshness((sources.length > 0 ? sources : held).map((each) => each.freshness));
}

/** What will leave and reach the member's accounts, and where that leaves them short. */
export function forecast(known: Knowledge, today: string, daysAhead = DAYS_AHEAD): Forecast {
  // What fell due since a balance was read has yet to be taken off it.
  const period = { from: addDays(today, -BALANCE_DAYS_CURRENT), to: addDays(today, daysAhead) };
  const owed = joinFindings([billItems(known, period), loanItems(known, period, today)]);
  const regular = regularItems(known, owed.explained, period);
  const expected = [...owed.expected, ...regular.expected].sort(
    (first, second) =>
      first.date.localeCompare(second.date) || (second.amount ?? 0) - (first.amount ?? 0),
  );
  const listed = expected.filter(({ date, isPaid }) => date >= today && !isPaid);
  const items = listed.filter(({ isIncoming }) => !isIncoming).map(asItem);
  const income = listed.filter((each) => each.isIncoming && !each.isOwnTransfer).map(asItem);

  const projections = projectAccounts(known, expected, today);
  const cover = coverFinder(projections);
  const late = known.loans.filter(isOverdue).map((loan) => lateLoanOf(known, loan, today, cover));
  const shortfalls = projections
    .flatMap((each) => each.shortfalls)
    .sort((first, second) => first.date.localeCompare(second.date))
    .map((each) => ({ ...each, coverAccountId: cover(each.amount) }));
  return {
    from: today,
    to: period.to,
    items,
    income,
    shortfalls,
    projections,
    late,
    undated: owed.undated,
    dismissed: regular.dismissed,
    withoutBills: issuersWithoutBills(known),
    freshness: freshnessOf(known, [...items, ...income]),
  };
}
