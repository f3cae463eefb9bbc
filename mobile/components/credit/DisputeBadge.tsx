import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { useText } from '@/hooks/useText';
import { notMeText } from './watch-words';

export function DisputeBadge(): ReactElement {
  return <Badge tone="warning" icon="shield" label={useText(notMeText).badge} />;
}
