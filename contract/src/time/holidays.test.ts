import { expect, test } from 'vitest';
import { isHoliday } from './holidays';
import { addDays } from './seoul';

/** The official calendars, substitutes included. 2028 is provisional until it is gazetted. */
const PUBLISHED = {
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

function holidaysIn(year: string): string[] {
  return Array.from({ length: 366 }, (_, index) => addDays(`${year}-01-01`, index))
    .filter((day) => day.startsWith(year) && isHoliday(day))
    .map((day) => day.slice(5));
}

test.each(Object.entries(PUBLISHED))('%s has exactly its published holidays', (year, named) => {
  expect(holidaysIn(year)).toEqual([...new Set(Object.values(named).flat())].sort());
});

test.each([
  ['설날', '2029', '02', ['02-12', '02-13', '02-14']],
  ['추석, with a day for its Sunday', '2029', '09', ['09-21', '09-22', '09-23', '09-24']],
  ['설날, with a day for its Sunday alone', '2030', '02', ['02-02', '02-03', '02-04', '02-05']],
  ['one day for 어린이날 on 부처님오신날', '2044', '05', ['05-01', '05-02', '05-05', '05-06']],
])('a later year has %s', (_name, year, month, expected) => {
  expect(holidaysIn(year).filter((date) => date.startsWith(month))).toEqual(expected);
});

test('past the lunar calendar, a year keeps its fixed holidays', () => {
  expect(holidaysIn('2060')).toEqual(expect.arrayContaining(['01-01', '03-01', '12-25']));
});
