import type { Card } from '@csf/contract/cards/schemas';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useText } from '@/hooks/useText';
import { CardTile } from './CardTile';
import { TargetSheet } from './TargetSheet';
import { cardsText } from './words';

/** Side by side, the most used first, so that however many there are the purchases stay in view. */
export function CardList({ cards, month }: { cards: Card[]; month: string }): ReactElement {
  const text = useText(cardsText);
  const { space } = useTheme();
  const isRow = !useIsCramped() && cards.length > 1;
  const [editing, setEditing] = useState<Card>();
  const tiles = [...cards]
    .sort((first, second) => second.spent - first.spent)
    .map((card) => (
      <CardTile
        key={card.id}
        card={card}
        month={month}
        isOneOfMany={cards.length > 1}
        isNarrow={isRow}
        onEdit={() => setEditing(card)}
      />
    ));
  return (
    <>
      {isRow ? (
        <ScrollView
          horizontal
          role="group"
          aria-label={text.myCards}
          tabIndex={0}
          style={{ marginHorizontal: -space.lg, marginVertical: -space.sm }}
          contentContainerStyle={{
            flexGrow: 1,
            gap: space.md,
            paddingHorizontal: space.lg,
            paddingVertical: space.sm,
          }}
        >
          {tiles}
        </ScrollView>
      ) : (
        tiles
      )}
      {editing && <TargetSheet card={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
