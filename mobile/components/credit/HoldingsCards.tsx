import type { CreditDetail } from '@csf/contract/credit/schemas';
import { isOverdue } from '@csf/contract/loans/overdue';
import { isEditable } from '@csf/contract/loans/own-word';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AsOf } from '@/components/base/AsOf';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { baseText } from '@/components/base/words';
import { useFormat } from '@/hooks/useFormat';
import { useInstitutionName } from '@/hooks/useInstitutionName';
import { useLoanDetails } from '@/hooks/useLoanDetails';
import { useText } from '@/hooks/useText';
import { cardEnding } from '@/utils/card-name';
import { HoldingBadges } from './HoldingBadges';
import { creditText } from './words';

interface HeldLoansProps extends Pick<CreditDetail, 'loans'> {
  /** Until the bureau has been asked, "no loans" would be a guess. */
  isChecked: boolean;
}

export function HeldLoansCard({ loans, isChecked }: HeldLoansProps): ReactElement {
  const text = useText(creditText);
  const format = useFormat();
  const detailsOf = useLoanDetails();
  const navigation = useNavigation();
  const manage = { label: text.manageLoans, onPress: () => navigation.navigate('Loans') };
  const add = { label: text.addLoan, onPress: () => navigation.navigate('LoanForm') };
  return (
    <Card title={text.loans} gap="sm" action={loans.length > 0 ? manage : add}>
      {loans.length === 0 && (
        <Text color="muted">{isChecked ? text.noLoans : text.noLoansKnown}</Text>
      )}
      {loans.map((loan) => (
        <Row
          key={loan.id}
          icon="cash"
          tone={isOverdue(loan) ? 'danger' : 'primary'}
          title={loan.name}
          subtitle={detailsOf(loan)}
          value={format.won(loan.outstanding)}
          valueNote={loan.rate === null ? undefined : format.rate(loan.rate)}
          onPress={
            isEditable(loan) ? () => navigation.navigate('LoanForm', { id: loan.id }) : undefined
          }
          footnote={<AsOf freshness={loan.freshness} brief="all" />}
        >
          <HoldingBadges held={loan} />
        </Row>
      ))}
    </Card>
  );
}

interface HeldCardsProps extends Pick<CreditDetail, 'cards'> {
  isChecked: boolean;
}

export function HeldCardsCard({ cards, isChecked }: HeldCardsProps): ReactElement {
  const text = useText(creditText);
  const base = useText(baseText);
  const format = useFormat();
  const nameOf = useInstitutionName();
  const navigation = useNavigation();
  const spending = { label: text.spending, onPress: () => navigation.navigate('Spending') };
  const add = isChecked
    ? undefined
    : { label: text.addCard, onPress: () => navigation.navigate('CardForm') };
  return (
    <Card title={text.cards} gap="sm" action={cards.length > 0 ? spending : add}>
      {cards.length === 0 && (
        <Text color="muted">{isChecked ? text.noCards : text.noCardsKnown}</Text>
      )}
      {cards.map((card) => (
        <Row
          key={card.id}
          icon="card"
          tone="secondary"
          title={card.name}
          subtitle={[
            nameOf(card.institutionName),
            base.cardKinds[card.kind],
            cardEnding(card.maskedNumber),
          ]
            .filter(Boolean)
            .join(' · ')}
          value={card.used === null ? undefined : format.won(card.used)}
          valueNote={card.limit === null ? undefined : text.limit(format.wonSummary(card.limit))}
          onPress={
            card.freshness.sources.includes('typed')
              ? () => navigation.navigate('CardForm', { id: card.id })
              : undefined
          }
          footnote={card.used !== null && <AsOf freshness={card.freshness} brief="all" />}
        >
          <HoldingBadges held={card} />
        </Row>
      ))}
      {add && cards.length > 0 && <Button variant="text" compact icon="add" {...add} />}
    </Card>
  );
}
