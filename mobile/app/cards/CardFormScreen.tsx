import type { ReactElement } from 'react';
import { CardForm } from '@/components/cards/CardForm';
import { cardFormText } from '@/components/cards/form-words';
import { StoredEntry } from '@/components/form/StoredEntry';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useCreditQuery } from '@/services/api/credit';

export function CardFormScreen({ route }: ScreenProps<'CardForm'>): ReactElement {
  const text = useText(cardFormText);
  const id = route.params?.id;
  const query = useCreditQuery(undefined, { skip: !id });
  if (!id) return <CardForm card={undefined} />;
  const found = query.currentData?.cards.find((card) => card.id === id);
  return (
    <StoredEntry key={id} title={text.edit} query={query} found={found}>
      {(card) => <CardForm card={card} />}
    </StoredEntry>
  );
}
