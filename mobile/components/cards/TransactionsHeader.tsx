import { isSpendKnown } from '@csf/contract/cards/known';
import type { Card as LinkedCard } from '@csf/contract/cards/schemas';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Heading, Text } from '@/components/base/Text';
import { Select } from '@/components/form/PickerField';
import { useText } from '@/hooks/useText';
import { cardName } from '@/utils/card-name';
import { cardsText } from './words';

const ALL_CARDS = 'all';

interface TransactionsHeaderProps {
  cards: LinkedCard[];
  month: string;
  cardId: string | undefined;
  onChoose: (cardId: string | undefined) => void;
  isEmpty: boolean;
}

export function TransactionsHeader(props: TransactionsHeaderProps): ReactElement {
  const { cards, month, cardId = ALL_CARDS, onChoose, isEmpty } = props;
  const text = useText(cardsText);
  const options = cards.map((card) => ({ value: card.id, label: cardName(card) }));
  const isRead = cards.every((card) => card.id !== cardId || isSpendKnown(card, month));
  return (
    <>
      {cards.length > 1 ? (
        <Select
          label={text.transactions}
          options={[{ value: ALL_CARDS, label: text.allCards }, ...options]}
          value={cardId}
          onChange={(chosen) => onChoose(chosen === ALL_CARDS ? undefined : chosen)}
        />
      ) : (
        <Heading>{text.transactions}</Heading>
      )}
      {isEmpty && (
        <Card>
          <Text color="muted">{isRead ? text.noTransactions : text.notKnown}</Text>
        </Card>
      )}
    </>
  );
}
