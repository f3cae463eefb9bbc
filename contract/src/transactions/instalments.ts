/** The price in equal monthly parts, before fees. The first bill takes what does not divide. */
export function instalmentParts(price: number, months: number): { first: number; later: number } {
  const later = Math.floor(price / months);
  return { first: price - later * (months - 1), later };
}
