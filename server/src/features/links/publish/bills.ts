import { groupBy } from '@csf/contract/group-by';
import type { Bill, Billing, Collection } from '@csf/contract/ledger/bills';
import { sumOf, totalOf } from '@csf/contract/sums';
import type { Dues } from '../../../providers/mydata/holdings/bills';
import type { Asset } from '../assets/repository';

export function last4Of(number: string | null | undefined): string | null {
  return /\d{4}$/.exec(number?.replace(/[\s-]/g, '') ?? '')?.[0] ?? null;
}

export function collectionOf({ figures }: Asset): Collection {
  const loan = figures.loanTerms?.value;
  return {
    fromLast4: last4Of(loan?.paidFrom ?? figures.cardTerms?.value.paidFrom),
    dayOfMonth: loan?.dueDay ?? null,
    interestOnlyUntil: loan?.interestOnlyUntil ?? null,
  };
}

/** The next payment has the last word on its day, since the member may have paid part early. */
function billsOf({ bills, payments }: Dues): Bill[] {
  const issued = bills.map(({ dueDate, amount }) => ({ dueDate, amount, forLoans: 0 }));
  const byDay = new Map([
    ...groupBy(issued, ({ dueDate }) => dueDate),
    ...groupBy(payments?.value.due ?? [], ({ dueDate }) => dueDate),
  ]);
  return [...byDay]
    .map(([dueDate, parts]) => ({
      dueDate,
      amount: totalOf(parts),
      forLoans: sumOf(parts, ({ forLoans }) => forLoans),
      isIssued: issued.some((bill) => bill.dueDate === dueDate),
    }))
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));
}

/** Undefined until the issuer has been asked. */
export function billingOf(dues: Dues | undefined): Billing | undefined {
  if (!dues) return undefined;
  const [main] = dues.bills.toSorted(
    (first, second) => second.month.localeCompare(first.month) || second.amount - first.amount,
  );
  const { isConsented, instalments } = dues;
  return { isConsented, billingDay: main?.billingDay ?? null, bills: billsOf(dues), instalments };
}
