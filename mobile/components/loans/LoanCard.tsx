import { obstacleTo } from '@csf/contract/compare/refinance/position';
import { isNegotiable } from '@csf/contract/loans/negotiable';
import { isOverdue } from '@csf/contract/loans/overdue';
import { isEditable } from '@csf/contract/loans/own-word';
import { isRoundedToRepaid, limitUsedRate } from '@csf/contract/loans/repayment';
import type { ManagedLoan } from '@csf/contract/loans/schemas';
import { formatPercent } from '@csf/contract/money/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AsOf } from '@/components/base/AsOf';
import { Button, type ButtonProps } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Inline, Stack } from '@/components/base/Layout';
import { ProgressBar } from '@/components/base/ProgressBar';
import { Fact, Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { refinanceText } from '@/components/compare/refinance-words';
import { HoldingBadges } from '@/components/credit/HoldingBadges';
import { useOpenRefinancing } from '@/hooks/compare/useOpenRefinancing';
import { useFormat } from '@/hooks/useFormat';
import { useLoanDetails } from '@/hooks/useLoanDetails';
import { useText } from '@/hooks/useText';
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
  const { start } = useText(refinanceText);
  const openRefinancing = useOpenRefinancing();
  const { id, dispute, name, rate, nextDueDate, accountId, overdueIsEstimate } = loan;
  const terms = [detailsOf(loan), rate !== null && format.rate(rate)];
  const isLate = isOverdue(loan);
  const mayNegotiate = isNegotiable(loan) && !isLate;
  const obstacle = obstacleTo(loan, []);
  // Lenders quote only credit loans, so a secured loan opens the calculator.
  const refinance = (): void =>
    obstacle ? navigate('Refinance', { loanId: id }) : openRefinancing(id);
  const action = (
    variant: ButtonProps['variant'],
    label: string,
    onPress: () => void,
  ): ReactElement => (
    <Button compact aria-label={`${label}, ${name}`} {...{ variant, label, onPress }} />
  );
  return (
    <Card gap="sm">
      <Row
        icon="cash"
        tone={isLate ? 'danger' : 'primary'}
        title={name}
        subtitle={terms.filter(Boolean).join(' · ') || undefined}
      >
        <HoldingBadges held={loan} />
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
        {isEditable(loan) && action('text', text.edit, () => navigate('LoanForm', { id }))}
        {accountId && action('text', text.history, () => navigate('Account', { id: accountId }))}
        {dispute && action('primary', text.seeLate, () => navigate('NotMe'))}
        {isLate && !dispute && action('primary', text.seeLate, () => navigate('Late', { id }))}
        {mayNegotiate &&
          action('secondary', text.rateCut, () => navigate('RateCut', { loanId: id }))}
        {mayNegotiate &&
          obstacle !== 'too_small' &&
          loan.outstanding > 0 &&
          action('secondary', start, refinance)}
      </Inline>
    </Card>
  );
}
