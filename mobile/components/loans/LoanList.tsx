import type { ReplyOf } from '@csf/contract/client';
import { isOverdue } from '@csf/contract/loans/overdue';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AsOf } from '@/components/base/AsOf';
import { Banner } from '@/components/base/Banner';
import { Card } from '@/components/base/Card';
import { Total } from '@/components/cards/Total';
import { useScoreCheck } from '@/hooks/credit/useScoreCheck';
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
  const { navigate } = useNavigation();
  const check = useScoreCheck(undefined);
  if (items.length === 0) {
    // "No loans" would be untrue of one that could not be read.
    const isUnread = freshness.gaps.some(({ kind }) => kind === 'unread');
    return (
      <>
        {!isUnread && <NoLoans bureauChecked={bureauChecked} />}
        {(isUnread || bureauChecked) && (
          <Card>
            <AsOf freshness={freshness} renew={{ bureau: check.run }} />
          </Card>
        )}
      </>
    );
  }
  const overdueCount = items.filter((loan) => isOverdue(loan) && !loan.dispute).length;

  function editOldestTyped(): void {
    const oldest = freshness.asOfBySource?.typed ?? freshness.asOf;
    navigate('LoanForm', { id: items.find((loan) => loan.freshness.asOf === oldest)?.id });
  }

  return (
    <>
      <Card>
        <Total label={text.owed(items.length)} won={outstanding}>
          <AsOf freshness={freshness} renew={{ typed: editOldestTyped, bureau: check.run }} />
        </Total>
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
