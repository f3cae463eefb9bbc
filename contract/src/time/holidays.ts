import KoreanLunarCalendar from 'korean-lunar-calendar';
import { addDays, weekday } from './seoul';

/** Elections, and whatever the government declares at short notice. Add each as it is set. */
const DECLARED = ['2026-06-03', '2028-04-12'];

const SUNDAY = [0];
export const WEEKEND = [0, 6];

interface Holiday {
  day: string;
  /** The days of the week on which it earns a substitute (관공서의 공휴일에 관한 규정 제3조). */
  madeUpOn: number[];
}

/** 신정 and 현충일. */
const NEVER_MADE_UP = ['01-01', '06-06'];
/** 삼일절, 노동절, 어린이날, 제헌절, 광복절, 개천절, 한글날 and 성탄절. */
const MADE_UP = ['03-01', '05-01', '05-05', '07-17', '08-15', '10-03', '10-09', '12-25'];

/** No day after 2050, where the calendar ends. */
function lunar(year: string, month: number, date: number): string[] {
  const calendar = new KoreanLunarCalendar();
  if (!calendar.setLunarDate(Number(year), month, date, false)) return [];
  const solar = calendar.getSolarCalendar();
  return [new Date(Date.UTC(solar.year, solar.month - 1, solar.day)).toISOString().slice(0, 10)];
}

function statutory(year: string): Holiday[] {
  const seollalAndChuseok = [...lunar(year, 1, 1), ...lunar(year, 8, 15)];
  const buddhasBirthday = lunar(year, 4, 8);
  return [
    ...NEVER_MADE_UP.map((date) => ({ day: `${year}-${date}`, madeUpOn: [] })),
    ...MADE_UP.map((date) => ({ day: `${year}-${date}`, madeUpOn: WEEKEND })),
    ...buddhasBirthday.map((day) => ({ day, madeUpOn: WEEKEND })),
    ...seollalAndChuseok.flatMap((day) =>
      [-1, 0, 1].map((offset) => ({ day: addDays(day, offset), madeUpOn: SUNDAY })),
    ),
  ];
}

function holidaysOf(year: string): Set<string> {
  const holidays = statutory(year);
  const days = new Set([...DECLARED, ...holidays.map(({ day }) => day)]);
  for (const [index, { day, madeUpOn }] of holidays.entries()) {
    const isOnAnother = holidays.findIndex((other) => other.day === day) < index;
    const isLost = WEEKEND.includes(weekday(day)) ? madeUpOn.includes(weekday(day)) : isOnAnother;
    if (!isLost) continue;
    let substitute = day;
    while (days.has(substitute) || WEEKEND.includes(weekday(substitute)))
      substitute = addDays(substitute, 1);
    days.add(substitute);
  }
  return days;
}

const byYear = new Map<string, Set<string>>();

export function isHoliday(day: string): boolean {
  const year = day.slice(0, 4);
  const holidays = byYear.get(year) ?? holidaysOf(year);
  byYear.set(year, holidays);
  return holidays.has(day);
}
