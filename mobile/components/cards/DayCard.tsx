import type { CardTransaction } from '@csf/contract/cards/schemas';
import { formatMoney } from '@csf/contract/money/format';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Row';
import { Heading } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import type { DayOfSpending } from '@/hooks/cards/useSpending';
import { useLanguage, useText } from '@/hooks/useText';
import { formatTime } from '@/utils/dates';
import { CATEGORY_LOOKS, useCategoryName } from './categories';
import { cardsText } from './words';

// Rows keep their identity between replies, so a further page draws only its own.
const PurchaseRow = memo(function PurchaseRow(purchase: CardTransaction): ReactElement {
  const { merchant, category, postedAt, amount, originalAmount, status, foreign } = purchase;
  const text = useText(cardsText);
  const nameOf = useCategoryName();
  const format = useFormat();
  const language = useLanguage();
  const { navigate } = useNavigation();
  const id = purchase.transactionId;
  const abroad = foreign ? formatMoney(foreign.amount, foreign.currency, language) : undefined;
  const lacksWon = abroad !== undefined && originalAmount === 0;
  const before =
    lacksWon || status === 'refund' ? '' : ` · ${text.was(format.won(originalAmount))}`;
  return (
    <Row
      {...CATEGORY_LOOKS[category]}
      title={merchant ?? text.unnamed}
      subtitle={[purchase.hasTime && formatTime(postedAt), nameOf(category)]
        .filter(Boolean)
        .join(' · ')}
      value={lacksWon ? abroad : format.won(amount)}
      valueColor={status === 'cancelled' ? 'subtle' : 'text'}
      onPress={id ? () => navigate('Transaction', { id }) : undefined}
      trailing={false}
      valueNote={lacksWon ? text.notInWon : abroad}
    >
      {status !== 'approved' && <Badge label={text.statuses[status] + before} />}
    </Row>
  );
});

export function DayCard({ day, transactions }: DayOfSpending): ReactElement {
  const format = useFormat();
  return (
    <Card gap="sm">
      <Heading variant="small" weight="600" color="muted" aria-level={2}>
        {format.shortDay(day)}
      </Heading>
      {transactions.map((transaction) => (
        <PurchaseRow key={transaction.id} {...transaction} />
      ))}
    </Card>
  );
}
