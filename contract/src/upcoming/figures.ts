/** Of an even count, the larger of the two in the middle. */
export function median(amounts: readonly number[]): number {
  return amounts.toSorted((first, second) => first - second)[Math.floor(amounts.length / 2)] ?? 0;
}

/** What three in four are no larger than. */
export function upperQuartile(amounts: readonly number[]): number {
  const sorted = amounts.toSorted((first, second) => first - second);
  return sorted[Math.ceil(sorted.length * 0.75) - 1] ?? 0;
}
