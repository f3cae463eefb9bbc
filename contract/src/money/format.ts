// Plain string work: this file is in the app's first screen, where Intl's set-up would be felt.
import type { Language } from '../language';

const KOREAN_UNITS = [
  { name: '조', size: 1e12 },
  { name: '억', size: 1e8 },
  { name: '만', size: 1e4 },
];

const ENGLISH_UNITS = [
  { name: 'trillion', size: 1e12 },
  { name: 'billion', size: 1e9 },
  { name: 'million', size: 1e6 },
];

const CURRENCY_SYMBOLS: Record<string, string> = { USD: '$', EUR: '€', GBP: '£', JPY: '¥' };
const CURRENCIES_WITHOUT_CENTS = ['JPY', 'VND', 'IDR'];

function signOf(value: number): string {
  return value < 0 ? '-' : '';
}

/** `1,234,567`, or `1,234.50` with two decimals. */
export function formatNumber(value: number, decimals = 0): string {
  const [whole = '', fraction] = Math.abs(value).toFixed(decimals).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return signOf(value) + (fraction ? `${grouped}.${fraction}` : grouped);
}

/** For rows: `1,234,567원`, `₩1,234,567`. */
export function formatWon(won: number, language: Language): string {
  const digits = formatNumber(Math.abs(won));
  return signOf(won) + (language === 'ko' ? `${digits}원` : `₩${digits}`);
}

/** For movements: `+4,500원`, `-₩4,500`. */
export function formatSignedWon(won: number, language: Language): string {
  return (won > 0 ? '+' : '') + formatWon(won, language);
}

function spokenInKorean(won: number): string {
  const words: string[] = [];
  let rest = won;
  for (const { name, size } of KOREAN_UNITS) {
    if (rest >= size) words.push(formatNumber(Math.floor(rest / size)) + name);
    rest %= size;
  }
  words.push(rest === 0 && won > 0 ? '원' : formatWon(rest, 'ko'));
  return words.join(' ');
}

function spokenInEnglish(won: number): string {
  const unit = ENGLISH_UNITS.find(({ size }) => won >= size);
  const fitsTwoDecimals = unit && won % (unit.size / 100) === 0;
  return fitsTwoDecimals ? `₩${won / unit.size} ${unit.name}` : formatWon(won, 'en');
}

/** For summaries and under an amount field: `1억 2,000만 원`, `₩120 million`. It never rounds. */
export function formatWonSummary(won: number, language: Language): string {
  const spoken = language === 'ko' ? spokenInKorean : spokenInEnglish;
  return signOf(won) + spoken(Math.abs(won));
}

/** For an estimate: `63만 원`, `₩630,000`. It rounds towards zero, and so never overstates. */
export function formatWonRoughly(won: number, language: Language): string {
  const size = Math.abs(won);
  const step = size >= 100_000 ? 10_000 : size >= 10_000 ? 1000 : 1;
  return formatWonSummary(Math.trunc(won / step) * step, language);
}

/** An amount in its currency's main unit: `$100.00`, `¥1,200`, `CHF 12.50`, `4,500원`. */
export function formatMoney(amount: number, currency: string, language: Language): string {
  if (currency === 'KRW') return formatWon(amount, language);
  const decimals = CURRENCIES_WITHOUT_CENTS.includes(currency) ? 0 : 2;
  const symbol = CURRENCY_SYMBOLS[currency] ?? `${currency} `;
  return signOf(amount) + symbol + formatNumber(Math.abs(amount), decimals);
}

/** `60.0%` */
export function formatPercent(percent: number, decimals = 1): string {
  return `${formatNumber(percent, decimals)}%`;
}

/** A yearly interest rate: `연 4.50%`, which never wraps, or `4.50% a year`. */
export function formatRate(percent: number, language: Language): string {
  const rate = formatPercent(percent, 2);
  return language === 'ko' ? `연\u00a0${rate}` : `${rate} a year`;
}
