import { addDays, seoulDay, seoulInstant, seoulTime } from '../time/seoul';

const OPENS = '08:00:00';
const CLOSES = '21:00:00';

/** Now, or else the next 08:00 in Seoul: nobody is texted at night. */
export function nextTextTime(now: Date): Date {
  const time = seoulTime(now);
  if (time >= OPENS && time < CLOSES) return now;
  return seoulInstant(addDays(seoulDay(now), time < OPENS ? 0 : 1), OPENS);
}
