import type { IconName } from '@/components/base/Icon';
import type { TabParams } from './routes';

export const TABS: { name: keyof TabParams; icon: IconName }[] = [
  { name: 'Home', icon: 'home' },
  { name: 'Credit', icon: 'speedometer' },
  { name: 'Assets', icon: 'wallet' },
  { name: 'More', icon: 'menu' },
];
