import { findInstitution } from '@csf/contract/institutions/directory';

export const INTERNET_BANK_IDS = ['kakaobank', 'k-bank', 'toss-bank'];
export const BRANCH_BANK_IDS = [
  'kb-kookmin-bank',
  'shinhan-bank',
  'woori-bank',
  'hana-bank',
  'nh-nonghyup-bank',
];
export const CARD_ISSUER_IDS = [
  'shinhan-card',
  'samsung-card',
  'hyundai-card',
  'kb-kookmin-card',
  'lotte-card',
  'hana-card',
  'woori-card',
];

export function institutionName(id: string): string {
  return findInstitution(id)?.name ?? id;
}
