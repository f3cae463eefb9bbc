import type { ListedCard } from '@csf/contract/cards/held-card';
import { INSTITUTIONS } from '@csf/contract/institutions/directory';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Card } from '@/components/base/Card';
import { EntryPage } from '@/components/form/EntryPage';
import { PickerField } from '@/components/form/PickerField';
import { AmountField, TextField } from '@/components/form/TextField';
import { useCardForm } from '@/hooks/cards/useCardForm';
import { useLanguage, useText } from '@/hooks/useText';
import { institutionOptions } from '@/utils/institution';
import { cardFormText } from './form-words';

const CARD_COMPANIES = INSTITUTIONS.filter(({ kind }) => kind === 'card');
const BANKS = INSTITUTIONS.filter(({ kind, sector }) => kind === 'bank' && !sector);

export function CardForm({ card }: { card: ListedCard | undefined }): ReactElement {
  const text = useText(cardFormText);
  const language = useLanguage();
  const entry = useCardForm(card);
  const { control } = entry.form;
  return (
    <EntryPage
      title={card ? text.edit : text.add}
      entry={entry}
      removal={card && text.removals[card.freshness.sources.length > 1 ? 'withdraw' : 'delete']}
    >
      <Card gap="lg">
        <PickerField
          control={control}
          name="institutionId"
          label={text.issuer}
          options={[CARD_COMPANIES, BANKS].flatMap((group) => institutionOptions(language, group))}
        />
        <TextField control={control} name="name" label={text.name} placeholder={text.nameExample} />
        <AmountField control={control} name="limit" label={text.limit} hint={text.amountHint} />
        <AmountField control={control} name="used" label={text.used} hint={text.usedHint} />
      </Card>
      <Banner tone="neutral" message={text.note} />
    </EntryPage>
  );
}
