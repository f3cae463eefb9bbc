import type { ReactElement } from 'react';
import { Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useIsCramped } from '@/hooks/useIsCramped';

/** A screen's leading amount. Under large text it steps down, so that its digits stay on one line. */
export function Total({ label, won }: { label: string; won: number }): ReactElement {
  const format = useFormat();
  const isCramped = useIsCramped();
  return (
    <Stack gap="none">
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant={isCramped ? 'heading' : 'figure'}>{format.wonSummary(won)}</Text>
    </Stack>
  );
}
