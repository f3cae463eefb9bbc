import type { Language } from '../language';

export const RAISE_ITEMS = ['health_insurance', 'pension', 'telecom', 'income'] as const;
export type RaiseItem = (typeof RAISE_ITEMS)[number];

export const ITEM_NAMES: Record<RaiseItem, Record<Language, string>> = {
  health_insurance: { ko: '건강보험', en: 'Health insurance' },
  pension: { ko: '국민연금', en: 'National pension' },
  telecom: { ko: '통신비', en: 'Telecom bills' },
  income: { ko: '소득 증명', en: 'Proof of income' },
};

/** The known items among these names, once each and in the usual order. */
export function inItemOrder(names: readonly string[]): RaiseItem[] {
  return RAISE_ITEMS.filter((item) => names.includes(item));
}

export function toggleItem(items: readonly RaiseItem[], item: RaiseItem): RaiseItem[] {
  return RAISE_ITEMS.filter((each) => items.includes(each) !== (each === item));
}

export function nameItems(items: readonly RaiseItem[], language: Language): string {
  return items.map((item) => ITEM_NAMES[item][language]).join(', ');
}
