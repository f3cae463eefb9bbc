export function total(amounts: Iterable<number>): number {
  return [...amounts].reduce((sum, amount) => sum + amount, 0);
}

/** Of an even count, the larger of the two in the middle. */
export function median(amounts: readonly number[]): number {
  return amounts.toSorted((first, second) => first - second)[Math.floor(amounts.length / 2)] ?? 0;
}
