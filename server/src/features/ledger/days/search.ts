import { clockOf } from '@csf/contract/ledger/entries';
import type { PageOfRows } from '@csf/contract/freshness/schemas';
import type { SearchFilter } from '@csf/contract/transactions/schemas';
import { daysWorthOpening, matches, readSearch } from '@csf/contract/transactions/search';
import type { ReadCall } from '../../../platform/http/call';
import type { Ledger } from '../books';
import { withLostDays } from '../lost';
import { readMonth } from '../months/digests';
import { type BookLine, everyDayOfLines } from './lines';
import { ALL_TIME } from './merged';
import { daysOf, pageOfDays, periodOfMonths, readPlace } from './places';
import { storedMonths } from './repository';

/** Lines come newest first within each account, and the sort keeps that order among equal times. */
function oldestFirst(lines: BookLine[]): BookLine[] {
  return lines
    .toReversed()
    .sort((first, second) => clockOf(first.entry).localeCompare(clockOf(second.entry)));
}

/** Newest first. Each month's digest says which of its days can match, and only those are opened. */
export async function searchLines(
  { context: { db }, member, signal }: ReadCall,
  ledger: Ledger,
  {
    from = ALL_TIME.from,
    to = ALL_TIME.to,
    cursor,
    size,
    ...input
  }: SearchFilter & { cursor?: string | undefined; size: number },
): Promise<PageOfRows<BookLine>> {
  const after = readPlace(cursor);
  const last = after && after.day < to ? after.day : to;
  const search = readSearch(input);
  async function* found(): AsyncGenerator<[string, BookLine[]]> {
    for (const month of await storedMonths(db, member.id, { from, to: last })) {
      signal.throwIfAborted();
      const words = await readMonth(db, member, ledger, 'words', month);
      const inRange = daysOf(periodOfMonths(month, month)).filter(
        (day) => from <= day && day <= last,
      );
      const wanted = { days: daysWorthOpening(search, words, inRange), rows: 2 * size };
      for await (const { day, lines } of everyDayOfLines(db, member, ledger, wanted))
        yield [day, oldestFirst(lines.filter((line) => matches(search, line)))];
    }
  }
  const page = await pageOfDays(found(), { after, size }, (line) => line);
  return withLostDays(page, ledger.books, { from, to });
}
