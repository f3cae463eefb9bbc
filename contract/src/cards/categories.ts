import type { Language } from '../language';

export const CATEGORIES = [
  'dining',
  'cafe',
  'delivery',
  'groceries',
  'convenience',
  'shopping',
  'transport',
  'fuel',
  'bills',
  'leisure',
  'health',
  'education',
  'travel',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_NAMES: Record<Category, Record<Language, string>> = {
  dining: { ko: '외식', en: 'Dining' },
  cafe: { ko: '카페·간식', en: 'Cafés' },
  delivery: { ko: '배달', en: 'Food delivery' },
  groceries: { ko: '마트·장보기', en: 'Groceries' },
  convenience: { ko: '편의점', en: 'Convenience stores' },
  shopping: { ko: '쇼핑', en: 'Shopping' },
  transport: { ko: '교통', en: 'Transport' },
  fuel: { ko: '주유', en: 'Fuel' },
  bills: { ko: '통신·공과금', en: 'Phone and bills' },
  leisure: { ko: '여가·구독', en: 'Leisure' },
  health: { ko: '병원·약국', en: 'Health' },
  education: { ko: '교육·도서', en: 'Education and books' },
  travel: { ko: '여행', en: 'Travel' },
  other: { ko: '기타', en: 'Other' },
};
