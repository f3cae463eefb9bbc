import {
  addBusinessDays,
  businessDayOnOrAfter,
  businessDayOnOrBefore,
  businessDaysBetween,
} from '../time/business-days';
import { addDays, daysBetween } from '../time/seoul';
import type { Lateness } from './schemas';

/** Sources differ on whether sharing starts on the fifth business day or the sixth. */
const LAST_QUIET_BUSINESS_DAY = 4;
/** 신속채무조정 is for up to 30 days, 사전채무조정 up to 89, and 개인워크아웃 after that. */
const LAST_DAY_OF = { shared: 30, month: 89 };

/** How late a payment is if it is still unpaid. Day 1 is the business day after it could be paid. */
export function latenessOf(dueDate: string, today: string): Lateness {
  const payable = businessDayOnOrAfter(dueDate);
  const counts = {
    businessDays: businessDaysBetween(payable, today),
    days: daysBetween(dueDate, today),
  };
  const lastQuietDay = addBusinessDays(payable, LAST_QUIET_BUSINESS_DAY);
  if (counts.businessDays <= LAST_QUIET_BUSINESS_DAY) {
    const isLast = today >= lastQuietDay;
    return {
      ...counts,
      stage: isLast ? 'last_day' : 'early',
      payBy: isLast ? today : lastQuietDay,
    };
  }
  for (const stage of ['shared', 'month'] as const) {
    if (counts.days > LAST_DAY_OF[stage]) continue;
    // Scoring counts an arrear from its 30th day, and as long-term from its 90th.
    const payBy = businessDayOnOrBefore(addDays(dueDate, stage === 'shared' ? 29 : 89));
    return { ...counts, stage, payBy: payBy > today ? payBy : today };
  }
  return { ...counts, stage: 'long', payBy: null };
}
