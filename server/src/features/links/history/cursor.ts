import type { Period } from '@csf/contract/ledger/entries';
import { addDays, addMonths } from '@csf/contract/time/seoul';

/** Read again by every sync, for rows that an institution posts late, restates or withdraws. */
const OVERLAP_DAYS = 31;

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

export function oldestAllowed(today: string): string {
  return addDays(addMonths(today, -12), 1);
}

/** Records that every day from `wholeFrom` on is stored. That may finish the pass. */
export function advance(pass: Pass, wholeFrom: string): Cursor {
  const { coveredFrom, coveredThrough, passFrom, passTo } = pass;
  if (wholeFrom <= passFrom) return { coveredFrom, coveredThrough: passTo, ...NO_PASS };
  const remainingTo = earlier(pass.remainingTo, addDays(wholeFrom, -1));
  return { coveredFrom, coveredThrough, passFrom, passTo, remainingTo };
}

/** A year's limit can leave days before a pass unread. What is covered then starts anew with it. */
function withinReach(pass: Pass, oldest: string): Pass {
  if (pass.passFrom >= oldest) return pass;
  const isUnbroken = pass.coveredThrough !== null && addDays(pass.coveredThrough, 1) >= oldest;
  return {
    ...pass,
    passFrom: oldest,
    ...(!isUnbroken && { coveredFrom: oldest, coveredThrough: null }),
  };
}

/**
 * The unfinished pass, or a new one up to today. Neither reaches back more than a year. A sync with
 * one call of 31 days counts its overlap from today, so that it can finish.
 */
export function passFor(cursor: Cursor, today: string, hasOneCall = false): Pass {
  const oldest = oldestAllowed(today);
  if (isMidPass(cursor) && cursor.remainingTo >= oldest) return withinReach(cursor, oldest);
  const known = cursor.passTo ?? cursor.coveredThrough;
  const overlapFrom = (last: string): string =>
    earlier(last, addDays(hasOneCall ? today : last, 1 - OVERLAP_DAYS));
  const from = known ? overlapFrom(earlier(known, today)) : oldest;
  const reached = latter(from, oldest);
  const pass = {
    coveredFrom: earlier(cursor.coveredFrom ?? reached, reached),
    coveredThrough: cursor.coveredThrough,
    passFrom: from,
    passTo: today,
    remainingTo: today,
  };
  return withinReach(pass, oldest);
}

/** Goes on from the start of a pass to an older day. Undefined when there is none to read. */
export function reachBack(pass: Pass, day: string, today: string): Pass | undefined {
  const passFrom = latter(day, latter(pass.coveredFrom, oldestAllowed(today)));
  if (passFrom >= pass.passFrom) return undefined;
  const { coveredFrom, coveredThrough, passTo } = pass;
  return { coveredFrom, coveredThrough, passFrom, passTo, remainingTo: addDays(pass.passFrom, -1) };
}

/** The newest stretch of a pass that is still unread, of at most this many days. */
export function nextPeriod(pass: Pass, maxDays: number): Period {
  return {
    from: latter(pass.passFrom, addDays(pass.remainingTo, 1 - maxDays)),
    to: pass.remainingTo,
  };
}
