import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { useText } from '@/hooks/useText';
import { Points } from './Points';
import { rateCutText } from './words';

export function RightCard(): ReactElement {
  const text = useText(rateCutText);
  return (
    <Card title={text.rightTitle}>
      <Points lines={text.right} />
    </Card>
  );
}
