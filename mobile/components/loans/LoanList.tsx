import type { ReplyOf } from '@csf/contract/client';
import { isOverdue } from '@csf/contract/loans/overdue';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { LoanCard } from './LoanCard';
import { NoLoans, OnlyLinkedLoansNotice } from './NoLoans';
import { loansText } from './words';

export function LoanList({
  items,
  outstanding,
  bureauChecked,
}: ReplyOf<'GET /loans'>): ReactElement {
  const text = useText(loansText);
  const format = useFormat();
  if (items.length === 0) return <NoLoans bureauChecked={bureauChecked} />;
  const overdueCount = items.filter(isOverdue).length;
  return (
    <>
      <Card gap="none">
        <Text variant="small" color="muted">
          {text.owed(items.length)}
        </Text>
        <Text variant="figure">{format.wonSummary(outstanding)}</Text>
      </Card>
      {overdueCount > 0 && (
        <Banner tone="danger" title={text.overdueTitle(overdueCount)} message={text.overdueHelp} />
      )}
      {!bureauChecked && <OnlyLinkedLoansNotice />}
      {items.map((loan) => (
        <LoanCard key={loan.id} loan={loan} />
      ))}
    </>
  );
}
