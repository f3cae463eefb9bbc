import { findInstitutionByName, INSTITUTIONS } from '@csf/contract/institutions/directory';
import type { Institution } from '@csf/contract/institutions/schemas';
import { wordOf } from './cells/text';

/** What a table or a product is: a bank's account, or a card. */
export type Holds = 'bank' | 'card';

/** The short names that products and statements use, with the bank and the issuer of each. */
const BRANDS: { brand: string; bank?: string; card?: string }[] = [
  { brand: 'KB국민|KB|국민', bank: 'kb-kookmin-bank', card: 'kb-kookmin-card' },
  { brand: '신한', bank: 'shinhan-bank', card: 'shinhan-card' },
  { brand: '우리', bank: 'woori-bank', card: 'woori-card' },
  { brand: 'KEB하나|하나', bank: 'hana-bank', card: 'hana-card' },
  { brand: 'NH농협|NH|농협', bank: 'nh-nonghyup-bank', card: 'nh-nonghyup-card' },
  { brand: 'IBK기업|IBK|기업', bank: 'industrial-bank-of-korea' },
  { brand: '삼성', card: 'samsung-card' },
  { brand: '현대', card: 'hyundai-card' },
  { brand: '롯데', card: 'lotte-card' },
  { brand: 'BC|비씨', card: 'bc-card' },
];
const SUFFIX: Record<Holds, string> = { bank: '은행', card: '카드' };

const ISSUERS = BRANDS.flatMap(({ brand, card }) => (card ? [brand] : [])).join('|');
const PAID_TO_ISSUER = new RegExp(
  `^(?:\\(주\\))?(?:${ISSUERS}|씨티)카드(?:\\(주\\)?|주식회사|대금|이용|선?결제|출금|[\\d()_-])*$`,
);

/** The longest first, so that 신한저축은행 is not taken for a shorter name inside it. */
const NAMES = INSTITUTIONS.map((entry) => ({ entry, word: wordOf(entry.name) })).sort(
  (a, b) => b.word.length - a.word.length,
);

/** A bank may issue cards, but an issuer keeps no accounts. */
export function canHold({ kind }: Institution, holds: Holds): boolean {
  return holds === 'card' ? kind !== 'lender' : kind !== 'card';
}

/** The bank or the issuer that a title, a sheet's name or a file's name spells out. */
export function institutionIn(text: string, holds: Holds): string | undefined {
  const word = wordOf(text);
  const kinds = holds === 'card' ? ['card'] : ['bank', 'savings_bank'];
  const listed = NAMES.find((name) => kinds.includes(name.entry.kind) && word.includes(name.word));
  const short = BRANDS.find(({ brand }) => new RegExp(`(${brand})${SUFFIX[holds]}`).test(word));
  return listed?.entry.id ?? short?.[holds];
}

/** `롯데 달빛 카드` is Lotte's, but `하나로통장` is not Hana's: a Korean brand must be a whole word. */
export function institutionOfProduct(name: string, holds: Holds): string | null {
  const leading = BRANDS.find(({ brand }) =>
    new RegExp(`^(${brand})(\\s|(?<=[A-Z])[가-힣])`).test(name),
  );
  return institutionIn(name, holds) ?? leading?.[holds] ?? institutionIn(name, 'bank') ?? null;
}

export function institutionNamed(name: string): string | null {
  const found = findInstitutionByName(name)?.id;
  return found ?? institutionIn(name, 'bank') ?? institutionIn(name, 'card') ?? null;
}

/** Whether a row's text is a card issuer and nothing else, as on the payment of its bill. */
export function isCardIssuer(text: string): boolean {
  return text.includes('카드') && PAID_TO_ISSUER.test(wordOf(text));
}
