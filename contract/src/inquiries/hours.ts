import { addBusinessDays, isBusinessDay } from '../time/business-days';
import { seoulDay, seoulInstant } from '../time/seoul';
import type { SupportHours } from './schemas';

type WeekdayHours = Pick<SupportHours, 'opensAt' | 'closesAt'>;

/** When support next opens, or null while it is open. */
export function nextOpening(now: Date, { opensAt, closesAt }: WeekdayHours): Date | null {
  const today = seoulDay(now);
  if (isBusinessDay(today)) {
    const opening = seoulInstant(today, `${opensAt}:00`);
    if (now < opening) return opening;
    if (now < seoulInstant(today, `${closesAt}:00`)) return null;
  }
  return seoulInstant(addBusinessDays(today, 1), `${opensAt}:00`);
}
