import { isOverdue } from '@csf/contract/loans/overdue';
import { limitUsedRate } from '@csf/contract/loans/repayment';
import type { ManagedLoan } from '@csf/contract/loans/schemas';
import { formatPercent } from '@csf/contract/money/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Inline, Stack } from '@/components/base/Layout';
import { ProgressBar } from '@/components/base/ProgressBar';
import { Fact, Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useInstitutionName } from '@/hooks/useInstitutionName';
import { useText } from '@/hooks/useText';
import { loansText } from './words';

function Standing({ loan }: { loan: ManagedLoan }): ReactElement {
  const text = useText(loansText);
  const format = useFormat();
  const isOverdraft = loan.kind === 'overdraft';
  const label = isOverdraft ? text.limitUsed : text.repaid;
  const percent = isOverdraft ? limitUsedRate(loan) : loan.repaymentRate;
  return (
    <Stack gap="sm">
      <Inline wrap justify="space-between" align="baseline">
        <Text variant="small" color="muted">
          {label}
        </Text>
        <Text variant="heading">{formatPercent(percent)}</Text>
      </Inline>
      <ProgressBar
        label={`${loan.name} ${label}`}
        value={percent / 100}
        tone={isOverdraft ? 'warning' : 'primary'}
      />
      <Fact
        label={isOverdraft ? text.used : text.outstanding}
        value={format.won(loan.outstanding)}
      />
      <Fact label={isOverdraft ? text.limit : text.principal} value={format.won(loan.principal)} />
    </Stack>
  );
}

export function LoanCard({ loan }: { loan: ManagedLoan }): ReactElement {
  const nameOf = useInstitutionName();
  const text = useText(loansText);
  const format = useFormat();
  const { navigate } = useNavigation();
  const { name, rate, nextDueDate, accountId, overdueIsEstimate } = loan;
  const lender = nameOf(loan.institutionName);
  const isLate = isOverdue(loan);
  const overdueLabel = overdueIsEstimate ? text.overdueEstimate : text.overdue;
  return (
    <Card gap="sm">
      <Row
        icon="cash"
        tone={isLate ? 'danger' : 'primary'}
        title={name}
        subtitle={rate === null ? lender : `${lender} · ${format.rate(rate)}`}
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
      {(overdueIsEstimate || loan.source === 'bureau') && (
        <Text variant="caption" color="subtle">
          {overdueIsEstimate ? text.estimateHelp : text.fromBureau}
        </Text>
      )}
      <Inline wrap justify="flex-end">
        {accountId && (
          <Button
            variant="text"
            compact
            label={text.history}
            aria-label={`${text.history}, ${name}`}
            onPress={() => navigate('Account', { id: accountId })}
          />
        )}
        <Button
          variant="secondary"
          compact
          label={text.rateCut}
          aria-label={`${text.rateCut}, ${name}`}
          onPress={() => navigate('RateCut', { loanId: loan.id })}
        />
      </Inline>
    </Card>
  );
}
