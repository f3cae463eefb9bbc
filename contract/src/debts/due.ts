import { payableDueDate } from '../loans/overdue';
import type { Loan } from '../loans/schemas';
import { addDays, daysBetween, seoulDay } from '../time/seoul';
import { type Claim, isFrom } from './claims';

type Due = Pick<Loan, 'nextDueDate' | 'scheduledDueDate' | 'daysPastDue' | 'overdueIsEstimate'>;

const NOTHING_DUE: Due = {
  nextDueDate: null,
  scheduledDueDate: null,
  daysPastDue: 0,
  overdueIsEstimate: false,
};

/** The day from which a bureau counts its arrear. */
function countedFrom({ asOf, daysPastDue }: Claim): string | null {
  return daysPastDue ? addDays(seoulDay(asOf), -daysPastDue) : null;
}

/** The payable day of the first instalment that a claim holds to be unpaid. */
export function unpaidFrom(claim: Claim): string | null {
  const days = [countedFrom(claim), claim.nextDueDate ?? null];
  return days.flatMap((day) => payableDueDate(day) ?? []).sort()[0] ?? null;
}

function speaksOfPayments(claim: Claim): boolean {
  return unpaidFrom(claim) !== null || claim.daysPastDue === 0;
}

/**
 * The count runs from the date shown to the day on which the source was read, since the member may
 * have paid after that. A due date stays put until it is paid, so where no bureau counts the days
 * they are estimated from it. `claims` are newest first.
 */
export function dueOf(claims: readonly Claim[]): Due {
  const speaker = claims.find(speaksOfPayments);
  const payableOn = speaker && unpaidFrom(speaker);
  if (!speaker || !payableOn) return NOTHING_DUE;

  const isPaidSince = claims
    .slice(0, claims.indexOf(speaker))
    .some((newer) => seoulDay(newer.asOf) >= payableOn && newer.outstanding < speaker.outstanding);
  if (isPaidSince) return NOTHING_DUE;

  // A bureau that counts from a closed day is followed, as its count is the one on the record.
  const counter = claims
    .filter(isFrom('bureau'))
    .find((claim) => payableDueDate(countedFrom(claim)) === payableOn);
  const nextDueDate = (counter && countedFrom(counter)) ?? payableOn;
  const isOwed = speaker.outstanding > 0 || Boolean(speaker.daysPastDue);
  const daysPastDue = isOwed ? Math.max(0, daysBetween(nextDueDate, seoulDay(speaker.asOf))) : 0;
  return {
    nextDueDate,
    scheduledDueDate: speaker.nextDueDate ?? nextDueDate,
    daysPastDue,
    overdueIsEstimate: daysPastDue > 0 && daysPastDue !== counter?.daysPastDue,
  };
}
