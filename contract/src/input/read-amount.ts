import { sumOf } from '../sums';
import { splitIntoTerms, valueOfTerm, type Term } from './amount-terms';
import type { Reading } from './reading';
import { cleanText } from './text';

// A Korean keyboard's won key types a backslash.
const CURRENCY = /^(₩|\\|krw)|(원|won|krw)$/gi;
// `1 000 000` is one number, but `10 5` is two.
const SPLIT_NUMBER = /\d (?!\d{3}(\D|$))\d/;

/** Each term must fit below the one before it, and only the last may have decimals. */
function descends(terms: Term[]): boolean {
  return terms.every((term, index) => {
    const before = terms[index - 1];
    return !before || (valueOfTerm(term) < 10 ** before.exponent && !before.digits.includes('.'));
  });
}

export function checkWon(won: number): Reading<number> {
  if (won < 0) return { ok: false, problem: 'amount_negative' };
  if (won > Number.MAX_SAFE_INTEGER) return { ok: false, problem: 'amount_too_large' };
  if (!Number.isInteger(won)) return { ok: false, problem: 'amount_fraction' };
  return { ok: true, value: won };
}

/** Reads `5,000,000`, `500만원`, `1억 2천`, `삼천오백만원` or `5 million` as whole won. */
export function readAmount(text: string): Reading<number> {
  const clean = cleanText(text);
  if (clean === '') return { ok: false, problem: 'amount_empty' };
  if (/^[₩\\]? ?-./.test(clean)) return { ok: false, problem: 'amount_negative' };
  if (SPLIT_NUMBER.test(clean)) return { ok: false, problem: 'amount_invalid' };

  const joined = clean.replaceAll(' ', '');
  const terms = splitIntoTerms(joined.replace(CURRENCY, ''), joined.endsWith('원'));
  if (!terms || !descends(terms)) return { ok: false, problem: 'amount_invalid' };
  return checkWon(sumOf(terms, valueOfTerm));
}
