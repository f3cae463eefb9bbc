import { formatPercent } from '@csf/contract/money/format';
import type { ReactElement } from 'react';
import { Inline, Stack } from '@/components/base/Layout';
import { ProgressBar } from '@/components/base/ProgressBar';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { cardsText } from './words';

interface TargetBarProps {
  cardName: string;
  spent: number;
  target: number;
  progress: number;
}

export function TargetBar({ cardName, spent, target, progress }: TargetBarProps): ReactElement {
  const text = useText(cardsText);
  const format = useFormat();
  const isOver = spent > target;
  const gap = (isOver ? text.over : text.left)(format.won(Math.abs(target - spent)));
  return (
    <Stack gap="xs">
      <ProgressBar
        label={text.targetOf(cardName)}
        value={progress / 100}
        tone={isOver ? 'danger' : 'primary'}
      />
      <Inline wrap justify="space-between">
        <Text variant="small" color="muted">
          {text.progress(formatPercent(progress, 0), format.wonSummary(target))}
        </Text>
        <Text variant="small" weight="600" color={isOver ? 'danger' : 'text'}>
          {spent === target ? text.reached : gap}
        </Text>
      </Inline>
    </Stack>
  );
}
