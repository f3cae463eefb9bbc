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
