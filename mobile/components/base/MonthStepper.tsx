import { shiftMonth } from '@csf/contract/time/seoul';
import type { ReactElement } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { IconButton } from './Button';
import { Inline } from './Layout';
import { Text } from './Text';
import { baseText } from './words';

interface MonthStepperProps {
  /** `YYYY-MM`, as are the bounds. */
  month: string;
  min?: string;
  max?: string;
  onChange: (month: string) => void;
}

export function MonthStepper({ month, min, max, onChange }: MonthStepperProps): ReactElement {
  const text = useText(baseText);
  const format = useFormat();
  return (
    <Inline justify="space-between">
      <IconButton
        icon="chevron-back"
        label={text.previousMonth}
        disabled={min !== undefined && month <= min}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Text variant="label" aria-live="polite">
        {format.month(month)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={text.nextMonth}
        disabled={max !== undefined && month >= max}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Inline>
  );
}
