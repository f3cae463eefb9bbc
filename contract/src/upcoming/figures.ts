export function total(amounts: Iterable<number>): number {
  return [...amounts].reduce((sum, amount) => sum + amount, 0);
}

/** Of an even count, the larger of the two in the middle. */
export function median(amounts: readonly number[]): number {
  return amounts.toSorted((first, second) => first - second)[Math.floor(amounts.length / 2)] ?? 0;
}

/** The mean, with the highest and the lowest quarter pulled in to the rest. */
export function steadyMean(amounts: readonly number[]): number {
  const sorted = amounts.toSorted((first, second) => first - second);
  const quarter = Math.floor(sorted.length / 4);
  const [low = 0, high = 0] = [sorted[quarter], sorted.at(-1 - quarter)];
  return total(sorted.map((amount) => Math.min(high, Math.max(low, amount)))) / sorted.length;
}
