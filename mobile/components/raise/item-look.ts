import type { RaiseItem } from '@csf/contract/raise/items';
import type { IconName } from '@/components/base/Icon';

export const ITEM_ICONS: Record<RaiseItem, IconName> = {
  health_insurance: 'medkit',
  pension: 'umbrella',
  telecom: 'phone-portrait',
  income: 'document-text',
};
