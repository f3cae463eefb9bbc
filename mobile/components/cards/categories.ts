import type { Category } from '@csf/contract/cards/categories';
import type { IconName } from '@/components/base/Icon';
import type { Tone } from '@/theme';
import { defineText } from '@/utils/text';

export const categoryText = defineText<Record<Category, string>>({
  ko: {
    dining: '외식',
    cafe: '카페·간식',
    delivery: '배달',
    groceries: '마트·장보기',
    convenience: '편의점',
    shopping: '쇼핑',
    transport: '교통',
    fuel: '주유',
    bills: '통신·공과금',
    leisure: '여가·구독',
    health: '병원·약국',
    education: '교육·도서',
    travel: '여행',
    other: '기타',
  },
  en: {
    dining: 'Dining',
    cafe: 'Cafés',
    delivery: 'Food delivery',
    groceries: 'Groceries',
    convenience: 'Convenience stores',
    shopping: 'Shopping',
    transport: 'Transport',
    fuel: 'Fuel',
    bills: 'Phone and bills',
    leisure: 'Leisure',
    health: 'Health',
    education: 'Education and books',
    travel: 'Travel',
    other: 'Other',
  },
});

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
