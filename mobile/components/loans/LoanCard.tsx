import { isOverdue } from '@csf/contract/loans/overdue';
import { isEditable } from '@csf/contract/loans/own-word';
import { isRoundedToRepaid, limitUsedRate } from '@csf/contract/loans/repayment';
import type { ManagedLoan } from '@csf/contract/loans/schemas';
import { formatPercent } from '@csf/contract/money/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AsOf } from '@/components/base/AsOf';
import { Badge } from '@/components/base/Badge';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Inline, Stack } from '@/components/base/Layout';
import { ProgressBar } from '@/components/base/ProgressBar';
import { Fact, Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useLoanDetails } from '@/hooks/useLoanDetails';
import { useText } from '@/hooks/useText';
import { RefinanceButton } from './RefinanceButton';
import { loansText } from './words';

function Standing({ loan }: { loan: ManagedLoan }): ReactElement {
  const text = useText(loansText);
  const format = useFormat();
  const isOverdraft = loan.kind === 'overdraft';
  const owed = (
    <Fact label={isOverdraft ? text.used : text.outstanding} value={format.won(loan.outstanding)} />
  );
  if (!loan.isPrincipalKnown) return owed;
  const label = isOverdraft ? text.limitUsed : text.repaid;
  const percent = isOverdraft ? limitUsedRate(loan) : loan.repaymentRate;
  const isRoundedUp = !isOverdraft && isRoundedToRepaid(loan);
  return (
    <Stack gap="sm">
      <Inline wrap justify="space-between" align="baseline">
        <Text variant="small" color="muted">
          {label}
        </Text>
        <Text variant="heading">
          {formatPercent(percent)}
          {isRoundedUp && ` · ${text.left(format.won(loan.outstanding))}`}
        </Text>
      </Inline>
      <ProgressBar
        label={`${loan.name} ${label}`}
        value={percent / 100}
        tone={isOverdraft ? 'warning' : 'primary'}
      />
      {owed}
      <Fact label={isOverdraft ? text.limit : text.principal} value={format.won(loan.principal)} />
    </Stack>
  );
}

export function LoanCard({ loan }: { loan: ManagedLoan }): ReactElement {
  const detailsOf = useLoanDetails();
  const text = useText(loansText);
  const format = useFormat();
  const { navigate } = useNavigation();
  const { name, rate, nextDueDate, accountId, overdueIsEstimate } = loan;
  const terms = [detailsOf(loan), rate !== null && format.rate(rate)];
  const isLate = isOverdue(loan);
  const overdueLabel = overdueIsEstimate ? text.overdueEstimate : text.overdue;
  return (
    <Card gap="sm">
      <Row
        icon="cash"
        tone={isLate ? 'danger' : 'primary'}
        title={name}
        subtitle={terms.filter(Boolean).join(' · ') || undefined}
      >
        {isLate && (
          <Badge tone="danger" icon="alert-circle" label={overdueLabel(loan.daysPastDue)} />
        )}
      </Row>
      <Standing loan={loan} />
      <Fact
        label={isLate ? text.dueDate : text.nextDue}
        value={nextDueDate ? format.day(nextDueDate) : text.unknown}
        color={isLate ? 'danger' : undefined}
      />
      {loan.monthlyPayment !== null && (
        <Fact label={text.monthlyPayment} value={format.won(loan.monthlyPayment)} />
      )}
      {loan.maturityDate && <Fact label={text.maturity} value={format.day(loan.maturityDate)} />}
      {overdueIsEstimate && (
        <Text variant="caption" color="subtle">
          {loan.source === 'typed' ? text.typedLateHelp : text.estimateHelp}
        </Text>
      )}
      <AsOf freshness={loan.freshness} brief="all" />
      <Inline wrap justify="flex-end">
        {isEditable(loan) && (
          <Button
            variant="text"
            compact
            label={text.edit}
            aria-label={`${text.edit}, ${name}`}
            onPress={() => navigate('LoanForm', { id: loan.id })}
          />
        )}
        {accountId && (
          <Button
            variant="text"
            compact
            label={text.history}
            aria-label={`${text.history}, ${name}`}
            onPress={() => navigate('Account', { id: accountId })}
          />
        )}
        {isLate ? (
          <Button
            compact
            label={text.seeLate}
            aria-label={`${text.seeLate}, ${name}`}
            onPress={() => navigate('Late', { id: loan.id })}
          />
        ) : (
          <Button
            variant="secondary"
            compact
            label={text.rateCut}
            aria-label={`${text.rateCut}, ${name}`}
            onPress={() => navigate('RateCut', { loanId: loan.id })}
          />
        )}
        <RefinanceButton loan={loan} />
      </Inline>
    </Card>
  );
}
