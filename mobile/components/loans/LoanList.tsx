import type { ReplyOf } from '@csf/contract/client';
import { isOverdue } from '@csf/contract/loans/overdue';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { Total } from '@/components/cards/Total';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { LoanCard } from './LoanCard';
import { NoLoans, UncheckedLoansNotice } from './NoLoans';
import { loansText } from './words';

export function LoanList({
  items,
  outstanding,
  freshness,
  bureauChecked,
}: ReplyOf<'GET /loans'>): ReactElement {
  const text = useText(loansText);
  const format = useFormat();
  if (items.length === 0) return <NoLoans bureauChecked={bureauChecked} />;
  const hasGaps = freshness.gaps.length > 0;
  const overdueCount = items.filter(isOverdue).length;
  return (
    <>
      <Card>
        <Total label={text.owed(items.length)} won={outstanding} />
        {freshness.asOf && (
          <Text variant="caption" color={hasGaps ? 'warning' : 'subtle'}>
            {(hasGaps ? text.partTotalAsOf : text.totalAsOf)(format.day(freshness.asOf))}
          </Text>
        )}
      </Card>
      {overdueCount > 0 && (
        <Banner tone="danger" title={text.overdueTitle(overdueCount)} message={text.overdueHelp} />
      )}
      {!bureauChecked && <UncheckedLoansNotice />}
      {items.map((loan) => (
        <LoanCard key={loan.id} loan={loan} />
      ))}
    </>
  );
}
