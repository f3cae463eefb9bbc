import type { Period } from '@csf/contract/ledger/entries';
import { addDays, addMonths } from '@csf/contract/time/seoul';

/** Days that are read again, for rows that an institution posts late under an earlier date. */
const OVERLAP_DAYS = 7;

/** How far a stream has been read. A pass reads one period, from its newest day back. */
export interface Cursor {
  coveredFrom: string | null;
  coveredThrough: string | null;
  passFrom: string | null;
  passTo: string | null;
  remainingTo: string | null;
}

export interface Pass extends Cursor {
  coveredFrom: string;
  passFrom: string;
  passTo: string;
  remainingTo: string;
}

export const NO_PASS = { passFrom: null, passTo: null, remainingTo: null };

const earlier = (first: string, second: string): string => (first < second ? first : second);
const latter = (first: string, second: string): string => (first > second ? first : second);

export function isMidPass(cursor: Cursor): cursor is Pass {
  return cursor.remainingTo !== null;
}

function oldestAllowed(today: string): string {
  return addDays(addMonths(today, -12), 1);
}

/** Records that every day from `wholeFrom` on is stored. That may finish the pass. */
export function advance(pass: Pass, wholeFrom: string): Cursor {
  const { coveredFrom, coveredThrough, passFrom, passTo } = pass;
  if (wholeFrom <= passFrom) return { coveredFrom, coveredThrough: passTo, ...NO_PASS };
  const remainingTo = earlier(pass.remainingTo, addDays(wholeFrom, -1));
  return { coveredFrom, coveredThrough, passFrom, passTo, remainingTo };
}

/** The unfinished pass, or a new one up to today. Neither reaches back more than a year. */
export function passFor(cursor: Cursor, today: string): Pass {
  const oldest = oldestAllowed(today);
  if (isMidPass(cursor) && cursor.remainingTo >= oldest) {
    return { ...cursor, passFrom: latter(cursor.passFrom, oldest) };
  }
  const known = cursor.passTo ?? cursor.coveredThrough;
  const from = known ? latter(addDays(earlier(known, today), -OVERLAP_DAYS), oldest) : oldest;
  const coveredFrom = earlier(cursor.coveredFrom ?? from, from);
  return {
    coveredFrom,
    coveredThrough: cursor.coveredThrough,
    passFrom: from,
    passTo: today,
    remainingTo: today,
  };
}

/** The newest stretch of a pass that is still unread, of at most this many days. */
export function nextPeriod(pass: Pass, maxDays: number): Period {
  return {
    from: latter(pass.passFrom, addDays(pass.remainingTo, 1 - maxDays)),
    to: pass.remainingTo,
  };
}
