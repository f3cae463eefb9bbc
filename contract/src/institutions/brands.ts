/** The short names that products and statements use, with the bank and the issuer of each. */
export const BRANDS: { brand: string; bank?: string; card?: string }[] = [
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

const ISSUERS = [...BRANDS, { brand: '씨티', card: 'card-370' }].flatMap(({ brand, card }) => {
  const name = `^(?:\\(주\\))?(?:${brand})카드(?:\\(주\\)?|주식회사|대금|이용|선?결제|출금|[\\d()_-])*$`;
  return card ? { id: card, name: new RegExp(name) } : [];
});

/** Banks differ in the width, spacing and case of one text. */
export function squeezed(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '').toUpperCase();
}

/** The issuer, when a row's text is its name and nothing else, as on the payment of its bill. */
export function issuerNamedBy(text: string): string | undefined {
  if (!text.includes('카드')) return undefined;
  const word = squeezed(text);
  return ISSUERS.find(({ name }) => name.test(word))?.id;
}
