import type { Card } from '@csf/contract/cards/schemas';
import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Sheet } from '@/components/base/Sheet';
import { AmountField } from '@/components/form/TextField';
import { formText } from '@/components/form/words';
import { useTargetForm } from '@/hooks/cards/useTargetForm';
import { useText } from '@/hooks/useText';
import { cardName } from '@/utils/card-name';
import { cardsText } from './words';

export function TargetSheet({
  card,
  suggested,
  onClose,
}: {
  card: Card;
  suggested?: number;
  onClose: () => void;
}): ReactElement {
  const text = useText(cardsText);
  const formWords = useText(formText);
  const { control, isSaving, save, remove } = useTargetForm(
    { ...card, monthlyTarget: suggested ?? card.monthlyTarget },
    onClose,
  );
  const footer = (
    <>
      <Button label={formWords.save} needsNetwork loading={isSaving} onPress={save} />
      {card.monthlyTarget !== null && (
        <Button
          variant="text"
          label={text.removeTarget}
          needsNetwork
          disabled={isSaving}
          onPress={remove}
        />
      )}
    </>
  );
  return (
    <Sheet visible title={cardName(card)} onClose={onClose} footer={footer}>
      <AmountField
        control={control}
        name="monthlyTarget"
        label={text.targetLabel}
        hint={text.targetHint}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
