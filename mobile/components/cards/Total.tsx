import type { ReactElement, ReactNode } from 'react';
import { Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useIsCramped } from '@/hooks/useIsCramped';

interface TotalProps {
  label: string;
  won: number;
  /** Its `AsOf`. */
  children: ReactNode;
}

/** A screen's leading amount. Under large text it steps down, so that its digits stay on one line. */
export function Total({ label, won, children }: TotalProps): ReactElement {
  const format = useFormat();
  const isCramped = useIsCramped();
  return (
    <Stack gap="none">
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant={isCramped ? 'heading' : 'figure'}>{format.wonSummary(won)}</Text>
      {children}
    </Stack>
  );
}
