import type { Card as LinkedCard } from '@csf/contract/cards/schemas';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { Select } from '@/components/form/PickerField';
import { useText } from '@/hooks/useText';
import { cardsText } from './words';

const ALL_CARDS = 'all';

interface TransactionsHeaderProps {
  cards: LinkedCard[];
  cardId: string | undefined;
  onChoose: (cardId: string | undefined) => void;
  isEmpty: boolean;
}

export function TransactionsHeader(props: TransactionsHeaderProps): ReactElement {
  const { cards, cardId = ALL_CARDS, onChoose, isEmpty } = props;
  const text = useText(cardsText);
  const options = cards.map(({ id, name, maskedNumber }) => ({
    value: id,
    label: `${name} (${maskedNumber.slice(-4)})`,
  }));
  return (
    <Card title={text.transactions}>
      {cards.length > 1 && (
        <Select
          label={text.card}
          options={[{ value: ALL_CARDS, label: text.allCards }, ...options]}
          value={cardId}
          onChange={(chosen) => onChoose(chosen === ALL_CARDS ? undefined : chosen)}
        />
      )}
      {isEmpty && <Text color="muted">{text.noTransactions}</Text>}
    </Card>
  );
}
