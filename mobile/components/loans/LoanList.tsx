import type { ReplyOf } from '@csf/contract/client';
import { isOverdue } from '@csf/contract/loans/overdue';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Card } from '@/components/base/Card';
import { Total } from '@/components/cards/Total';
import { useText } from '@/hooks/useText';
import { LoanCard } from './LoanCard';
import { NoLoans, UncheckedLoansNotice } from './NoLoans';
import { loansText } from './words';

export function LoanList({
  items,
  outstanding,
  bureauChecked,
}: ReplyOf<'GET /loans'>): ReactElement {
  const text = useText(loansText);
  if (items.length === 0) return <NoLoans bureauChecked={bureauChecked} />;
  const overdueCount = items.filter(isOverdue).length;
  return (
    <>
      <Card>
        <Total label={text.owed(items.length)} won={outstanding} />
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
