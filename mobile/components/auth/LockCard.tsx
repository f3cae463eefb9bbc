import type { ReactElement } from 'react';
import { EmptyState } from '@/components/base/States';
import { Text } from '@/components/base/Text';
import { useText } from '@/hooks/useText';
import { formatCountdown } from '@/utils/dates';
import { verifyText } from './words';

export function LockCard({ seconds }: { seconds: number }): ReactElement {
  const text = useText(verifyText);
  return (
    <EmptyState icon="lock-closed" tone="danger" title={text.lockedTitle} message={text.lockedNote}>
      <Text role="timer" variant="figure" align="center" style={{ fontVariant: ['tabular-nums'] }}>
        {formatCountdown(seconds)}
      </Text>
    </EmptyState>
  );
}
