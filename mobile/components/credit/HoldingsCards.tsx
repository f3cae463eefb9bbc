import type { CreditDetail } from '@csf/contract/credit/schemas';
import { isOverdue } from '@csf/contract/loans/overdue';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useInstitutionName } from '@/hooks/useInstitutionName';
import { useText } from '@/hooks/useText';
import { creditText } from './words';

export function HeldLoansCard({ loans }: Pick<CreditDetail, 'loans'>): ReactElement {
  const text = useText(creditText);
  const format = useFormat();
  const nameOf = useInstitutionName();
  const navigation = useNavigation();
  const manage = { label: text.manageLoans, onPress: () => navigation.navigate('Loans') };
  return (
    <Card title={text.loans} gap="sm" action={loans.length > 0 ? manage : undefined}>
      {loans.length === 0 && <Text color="muted">{text.noLoans}</Text>}
      {loans.map((loan) => (
        <Row
          key={loan.id}
          icon="cash"
          tone={isOverdue(loan) ? 'danger' : 'primary'}
          title={loan.name}
          subtitle={nameOf(loan.institutionName)}
          value={format.won(loan.outstanding)}
          valueNote={loan.rate === null ? undefined : format.rate(loan.rate)}
        >
          {isOverdue(loan) && (
            <Badge tone="danger" label={text.overdue(loan.daysPastDue, loan.overdueIsEstimate)} />
          )}
        </Row>
      ))}
    </Card>
  );
}

export function HeldCardsCard({ cards }: Pick<CreditDetail, 'cards'>): ReactElement {
  const text = useText(creditText);
  const format = useFormat();
  const nameOf = useInstitutionName();
  const navigation = useNavigation();
  const spending = { label: text.spending, onPress: () => navigation.navigate('Spending') };
  return (
    <Card title={text.cards} gap="sm" action={cards.length > 0 ? spending : undefined}>
      {cards.length === 0 && <Text color="muted">{text.noCards}</Text>}
      {cards.map((card) => (
        <Row
          key={card.id}
          icon="card"
          tone="secondary"
          title={card.name}
          subtitle={`${nameOf(card.institutionName)} · ${text.cardKinds[card.kind]}`}
          value={card.used === null ? undefined : format.won(card.used)}
          valueNote={card.limit === null ? undefined : text.limit(format.wonSummary(card.limit))}
        />
      ))}
    </Card>
  );
}
