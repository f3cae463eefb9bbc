import { cleanText } from '@csf/contract/input/text';
import type { Cell } from '../files/sheet';

/** More than this is an account number in the wrong column, or a slip. */
const MAX_AMOUNT = 1e12;

const AS_BANKS_WRITE = /^-?(\d+|\d{1,3}(,\d{3})+)$/;
const UNITS = /[₩\\$€£¥원]|KRW|USD|^'/gi;
/** A savings plan adds which payment this was: `20,000(91)`. */
const PAYMENT_NUMBER = /(?<=\d) ?\(\d+ ?회?차?\)$/;
const NEGATIVE = /^[-△▲] ?(.+)$|^\((.+)\)$|^(.+)-$/;
/** Won have no fractions, so three digits after any mark are a thousand. */
const WON_DIGITS = /^(\d+|[1-9]\d{0,2}([,. '’])\d{3}(?:\2\d{3})*)(?:[.,]00?)?$/;
const DECIMAL_DIGITS = /^(?:\d*|\d{1,3}(?:,\d{3})+)(?:\.\d+)?$/;
const DECIMAL_COMMA = /^(\d+),(\d{1,2})$/;

/** Undefined for an empty cell, and NaN for one that holds no amount. */
function read(cell: Cell, readDigits: (digits: string) => number): number | undefined {
  if (typeof cell !== 'string') return cell;
  if (AS_BANKS_WRITE.test(cell)) return Number(cell.replaceAll(',', ''));
  const text = cleanText(cell).replace(PAYMENT_NUMBER, '').replace(UNITS, '').trim();
  if (text === '' || text === '-') return undefined;
  const negated = NEGATIVE.exec(text)?.slice(1).find(Boolean);
  return negated ? -readDigits(negated.trim()) : readDigits(text.replace(/^\+ ?/, ''));
}

function wonOfDigits(digits: string): number {
  return Number(WON_DIGITS.exec(digits)?.[1]?.replace(/\D/g, '') ?? NaN);
}

function bounded(amount: number): number {
  // Adding 0 turns -0 into 0.
  return Math.abs(amount) < MAX_AMOUNT ? amount + 0 : NaN;
}

/** Whole won. Undefined for an empty cell, and NaN for anything else. */
export function readWon(cell: Cell): number | undefined {
  const amount = read(cell, wonOfDigits);
  if (amount === undefined) return undefined;
  return Math.abs(amount - Math.round(amount)) < 1e-6 ? bounded(Math.round(amount)) : NaN;
}

/** Up to three decimals, as foreign money and rates have. Otherwise like `readWon`. */
export function readDecimal(cell: Cell): number | undefined {
  const amount = read(cell, (digits) => {
    const pointed = digits.replace(DECIMAL_COMMA, '$1.$2');
    return DECIMAL_DIGITS.test(pointed) ? Number(pointed.replaceAll(',', '')) : NaN;
  });
  return amount === undefined ? undefined : bounded(Number(amount.toFixed(3)));
}
