/** 14% income tax and 1.4% local tax, in thousandths. */
const TAX_PER_MILLE = 154n;
/** A month's rate is a whole number of these parts: 12 months × 100 percent × 1,000. */
const PARTS = 1_200_000n;

export interface SavingTerms {
  /** A deposit is paid in once; a savings plan at the start of every month. */
  kind: 'deposit' | 'savings';
  amount: number;
  /** Percent a year. */
  rate: number;
  termMonths: number;
  /** Compounded monthly. */
  compound: boolean;
}

export interface Interest {
  beforeTax: number;
  afterTax: number;
}

/** What one won earns over some months, as a fraction of `PARTS ** termMonths`. */
function growth(terms: SavingTerms, months: number): bigint {
  const monthlyRate = BigInt(Math.round(terms.rate * 1000));
  const held = BigInt(months);
  const term = BigInt(terms.termMonths);
  if (!terms.compound) return monthlyRate * held * PARTS ** (term - 1n);
  return ((PARTS + monthlyRate) ** held - PARTS ** held) * PARTS ** (term - held);
}

/** Worked in exact fractions. Interest drops what is less than a won; tax is rounded to the nearest. */
export function interestOn(terms: SavingTerms): Interest {
  const shortestStay = terms.kind === 'deposit' ? terms.termMonths : 1;
  let earned = 0n;
  for (let months = shortestStay; months <= terms.termMonths; months += 1) {
    earned += growth(terms, months);
  }
  const beforeTax = (BigInt(terms.amount) * earned) / PARTS ** BigInt(terms.termMonths);
  const tax = (beforeTax * TAX_PER_MILLE + 500n) / 1000n;
  return { beforeTax: Number(beforeTax), afterTax: Number(beforeTax - tax) };
}
