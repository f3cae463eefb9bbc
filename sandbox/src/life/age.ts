/** Whole months from one day to another. */
export function monthsBetween(from: string, to: string): number {
  const index = (day: string): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
  return index(to) - index(from) - (to.slice(8) < from.slice(8) ? 1 : 0);
}

export function ageOn(birthDate: string, day: string): number {
  return Math.floor(monthsBetween(birthDate, day) / 12);
}
