import { LOST } from '@csf/contract/freshness/combine';
import type { Gap, PageOfRows } from '@csf/contract/freshness/schemas';
import type { Period } from '@csf/contract/ledger/entries';
import { withoutDays } from '@csf/contract/ledger/periods';
import type { Page } from '@csf/contract/route';
import type { Book, Ledger } from './books';
import type { StoredHolding } from './sources/repository';

/** The days for which a holding gives every row. */
export function wholeDaysOf({ covered, holes, lostDays }: StoredHolding): Period[] {
  return covered && !holes ? withoutDays(covered, lostDays) : [];
}

/** What every figure of the ledger lacks while a source's own records are damaged. */
export function lostSourceGaps({ sources }: Ledger): Gap[] {
  return [...sources.values()].some(({ isDamaged }) => isDamaged) ? [LOST] : [];
}

/** Call it after the page was read, which may have found the damage. Another source can fill a day. */
export function withLostDays<Row>(
  page: Page<Row>,
  books: readonly Book[],
  { from, to }: Period,
): PageOfRows<Row> {
  const gaps = books.flatMap(({ holdings, institutionId }) => {
    const isMissed = (day: string): boolean =>
      from <= day &&
      day <= to &&
      !holdings.flatMap(wholeDaysOf).some((whole) => whole.from <= day && day <= whole.to);
    return holdings
      .filter(({ lostDays }) => lostDays.some(isMissed))
      .map(({ source, sourceId }): Gap => ({
        kind: 'missing_rows',
        linkId: source === 'link' ? sourceId : null,
        institutionId,
      }));
  });
  return gaps.length > 0 ? { ...page, gaps } : page;
}
