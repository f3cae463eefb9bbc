import type { Period } from '@csf/contract/ledger/entries';
import { nearestCoveredMonth, touchesMonth } from '@csf/contract/ledger/periods';
import { shiftMonth } from '@csf/contract/time/seoul';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/base/States';
import { useCoveredDays } from '@/hooks/accounts/useCoveredDays';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { accountText } from './words';

interface EmptyMonthProps {
  month: string;
  covered: Period[];
  /** The earliest month that can be opened. */
  min?: string;
  onChange: (month: string) => void;
}

/** "No transactions" is said only of days that were read. */
export function EmptyMonth({ month, covered, min, onChange }: EmptyMonthProps): ReactElement {
  const text = useText(accountText);
  const format = useFormat();
  const days = useCoveredDays(covered);
  const wasRead = touchesMonth(covered, month);
  const next = wasRead ? shiftMonth(month, -1) : nearestCoveredMonth(covered, month);
  return (
    <EmptyState
      icon={wasRead ? 'receipt' : 'calendar'}
      tone="neutral"
      title={(wasRead ? text.noRows : text.notCovered)(format.month(month))}
      message={wasRead ? undefined : days}
      action={
        next && next >= (min ?? next)
          ? {
              label: wasRead ? text.earlierMonth : text.seeMonth(format.month(next)),
              variant: 'secondary',
              onPress: () => onChange(next),
            }
          : undefined
      }
    />
  );
}
