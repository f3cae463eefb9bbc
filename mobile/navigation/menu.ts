import type { IconName } from '@/components/base/Icon';
import type { Tone } from '@/theme';

/** How each destination looks, on Home and under More alike. */
export const MENU_ICONS = {
  Plan: { icon: 'flag', tone: 'success' },
  Raise: { icon: 'trending-up', tone: 'success' },
  Reports: { icon: 'document-text', tone: 'success' },
  Compare: { icon: 'git-compare', tone: 'primary' },
  Loans: { icon: 'cash', tone: 'primary' },
  RateCut: { icon: 'cut', tone: 'primary' },
  Upcoming: { icon: 'calendar', tone: 'secondary' },
  Import: { icon: 'document-attach', tone: 'secondary' },
  Spending: { icon: 'card', tone: 'secondary' },
  Recommend: { icon: 'sparkles', tone: 'secondary' },
  Products: { icon: 'pricetags', tone: 'secondary' },
  Valuation: { icon: 'car', tone: 'secondary' },
  Inquiries: { icon: 'chatbubbles', tone: 'neutral' },
  Settings: { icon: 'settings', tone: 'neutral' },
  AgentConsole: { icon: 'headset', tone: 'warning' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

export type MenuEntry = keyof typeof MENU_ICONS;
