/** `digits` × 10^`exponent`. `3천5백만` is two terms: 3 × 10^7 and 5 × 10^6. */
export interface Term {
  digits: string;
  exponent: number;
}

const NUMBER = String.raw`(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d+)?|[일이삼사오육칠팔구]`;
const HANGUL_DIGITS = '영일이삼사오육칠팔구';

const GROUPS = /^(?:([^조억만]*)조)?(?:([^조억만]*)억)?(?:([^조억만]*)만)?([^조억만]*)$/;
const GROUP_EXPONENTS = [12, 8, 4];
const PLACES = new RegExp(
  `^(?:(${NUMBER}|)천)?(?:(${NUMBER}|)백)?(?:(${NUMBER}|)십)?(${NUMBER})?$`,
);

const ENGLISH = new RegExp(`^(${NUMBER})(thousand|million|billion|trillion)$`, 'i');
const ENGLISH_UNITS = ['thousand', 'million', 'billion', 'trillion'];

/** A unit that stands alone counts once: `천만` is 1천만. */
function toDigits(number: string): string {
  if (number === '') return '1';
  const hangulDigit = HANGUL_DIGITS.indexOf(number);
  return hangulDigit > 0 ? String(hangulDigit) : number.replaceAll(',', '');
}

/** The terms of what stands before one of 조, 억 and 만, or after the last of them. */
function termsOfGroup(group: string, exponent: number): Term[] | null {
  const places: (string | undefined)[] | undefined = PLACES.exec(group || '1')?.slice(1);
  if (!places) return null;
  return places.flatMap((number, place) =>
    number === undefined ? [] : [{ digits: toDigits(number), exponent: exponent + 3 - place }],
  );
}

/** Exact, where multiplying would make `1.1억` 110000000.00000001. */
export function valueOfTerm({ digits, exponent }: Term): number {
  return Number(`${digits}e${exponent}`);
}

/** In `1억 2천` the 만 goes unsaid, unless what follows is too large for that. */
function withUnsaidUnit(tail: Term[], lastExponent: number): Term[] {
  if (tail.some((term) => valueOfTerm(term) >= 10_000)) return tail;
  return tail.map((term) => ({ ...term, exponent: term.exponent + lastExponent - 4 }));
}

/**
 * Splits an amount, written without spaces or currency, into terms. Null when it is no amount.
 * With `endsInWon`, what follows the last unit is plain won.
 */
export function splitIntoTerms(text: string, endsInWon: boolean): Term[] | null {
  const [, number, englishUnit] = ENGLISH.exec(text) ?? [];
  if (number && englishUnit) {
    const exponent = 3 * (ENGLISH_UNITS.indexOf(englishUnit.toLowerCase()) + 1);
    return [{ digits: toDigits(number), exponent }];
  }

  const groups: (string | undefined)[] | undefined = GROUPS.exec(text)?.slice(1);
  if (!groups || text === '') return null;
  const terms: Term[] = [];
  let lastExponent: number | null = null;
  for (const [index, exponent] of GROUP_EXPONENTS.entries()) {
    const group = groups[index];
    if (group === undefined) continue;
    const groupTerms = termsOfGroup(group, exponent);
    if (!groupTerms) return null;
    terms.push(...groupTerms);
    lastExponent = exponent;
  }

  const tail = groups[3] ? termsOfGroup(groups[3], 0) : [];
  if (!tail) return null;
  return terms.concat(endsInWon || !lastExponent ? tail : withUnsaidUnit(tail, lastExponent));
}
