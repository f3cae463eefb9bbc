/**
 * Korea's public holidays, substitutes included, as `MM-DD` by year. Add each new year, and each
 * holiday that the government declares at short notice. 2028 is provisional until it is gazetted.
 */
const HOLIDAYS: Record<string, Record<string, string[]>> = {
  2026: {
    신정: ['01-01'],
    설날: ['02-16', '02-17', '02-18'],
    삼일절: ['03-01', '03-02'],
    노동절: ['05-01'],
    어린이날: ['05-05'],
    부처님오신날: ['05-24', '05-25'],
    지방선거: ['06-03'],
    현충일: ['06-06'],
    제헌절: ['07-17'],
    광복절: ['08-15', '08-17'],
    추석: ['09-24', '09-25', '09-26'],
    개천절: ['10-03', '10-05'],
    한글날: ['10-09'],
    성탄절: ['12-25'],
  },
  2027: {
    신정: ['01-01'],
    설날: ['02-06', '02-07', '02-08', '02-09'],
    삼일절: ['03-01'],
    노동절: ['05-01', '05-03'],
    어린이날: ['05-05'],
    부처님오신날: ['05-13'],
    현충일: ['06-06'],
    제헌절: ['07-17', '07-19'],
    광복절: ['08-15', '08-16'],
    추석: ['09-14', '09-15', '09-16'],
    개천절: ['10-03', '10-04'],
    한글날: ['10-09', '10-11'],
    성탄절: ['12-25', '12-27'],
  },
  2028: {
    신정: ['01-01'],
    설날: ['01-26', '01-27', '01-28'],
    삼일절: ['03-01'],
    국회의원선거: ['04-12'],
    노동절: ['05-01'],
    부처님오신날: ['05-02'],
    어린이날: ['05-05'],
    현충일: ['06-06'],
    제헌절: ['07-17'],
    광복절: ['08-15'],
    추석: ['10-02', '10-03', '10-04', '10-05'],
    개천절: ['10-03'],
    한글날: ['10-09'],
    성탄절: ['12-25'],
  },
};

/** What a year that the table lacks still has: the holidays that fall on the same date each year. */
const FIXED_DATES = [
  '01-01',
  '03-01',
  '05-01',
  '05-05',
  '06-06',
  '07-17',
  '08-15',
  '10-03',
  '10-09',
  '12-25',
];

const DATES_BY_YEAR = new Map(
  Object.entries(HOLIDAYS).map(([year, named]) => [year, Object.values(named).flat()]),
);

export function isHoliday(day: string): boolean {
  const dates = DATES_BY_YEAR.get(day.slice(0, 4)) ?? FIXED_DATES;
  return dates.includes(day.slice(5));
}
