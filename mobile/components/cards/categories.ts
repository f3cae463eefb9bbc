import { CATEGORY_NAMES, type Category } from '@csf/contract/cards/categories';
import type { IconName } from '@/components/base/Icon';
import { useLanguage } from '@/hooks/useText';
import type { Tone } from '@/theme';

export function useCategoryName(): (category: Category) => string {
  const language = useLanguage();
  return (category) => CATEGORY_NAMES[category][language];
}

export const CATEGORY_LOOKS: Record<Category, { icon: IconName; tone: Tone }> = {
  dining: { icon: 'restaurant', tone: 'warning' },
  cafe: { icon: 'cafe', tone: 'warning' },
  delivery: { icon: 'bicycle', tone: 'warning' },
  groceries: { icon: 'cart', tone: 'success' },
  convenience: { icon: 'storefront', tone: 'success' },
  shopping: { icon: 'bag-handle', tone: 'secondary' },
  transport: { icon: 'bus', tone: 'primary' },
  fuel: { icon: 'car', tone: 'primary' },
  bills: { icon: 'receipt', tone: 'primary' },
  leisure: { icon: 'film', tone: 'secondary' },
  health: { icon: 'medkit', tone: 'success' },
  education: { icon: 'book', tone: 'secondary' },
  travel: { icon: 'airplane', tone: 'primary' },
  other: { icon: 'ellipsis-horizontal', tone: 'neutral' },
};
