import type { Loan } from '@csf/contract/loans/schemas';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { useText } from '@/hooks/useText';
import { notMeText } from './watch-words';
import { creditText } from './words';

type Held = Partial<Pick<Loan, 'dispute' | 'daysPastDue' | 'overdueIsEstimate'>>;

/** What is amiss with a loan or a card, if anything. */
export function HoldingBadges({ held }: { held: Held }): ReactElement {
  const { overdue } = useText(creditText);
  const { badge } = useText(notMeText);
  const { dispute, daysPastDue = 0, overdueIsEstimate = false } = held;
  return (
    <>
      {dispute && <Badge tone="warning" icon="shield" label={badge} />}
      {daysPastDue > 0 && (
        <Badge tone="danger" icon="alert-circle" label={overdue(daysPastDue, overdueIsEstimate)} />
      )}
    </>
  );
}
