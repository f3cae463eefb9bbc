import { bureauName } from '@csf/contract/credit/schemas';
import { ITEM_NAMES, RAISE_ITEMS, toggleItem } from '@csf/contract/raise/items';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Card } from '@/components/base/Card';
import { EntryPage } from '@/components/form/EntryPage';
import { Field } from '@/components/form/Field';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import { Checkbox } from '@/components/form/Toggle';
import { useRecordedRaiseForm, type RecordedRaiseStart } from '@/hooks/raise/useRecordedRaiseForm';
import { useLanguage, useText } from '@/hooks/useText';
import { recordFormText } from './direct-words';

const BUREAUS = bureauName.options.map((value) => ({ value, label: value }));

export function RecordedRaiseForm({
  onDone,
  ...start
}: RecordedRaiseStart & { onDone: () => void }): ReactElement {
  const text = useText(recordFormText);
  const language = useLanguage();
  const entry = useRecordedRaiseForm(start);
  const { control } = entry.form;
  const { field: items, fieldState } = useController({ control, name: 'items' });
  return (
    <EntryPage
      title={start.edited ? text.editTitle : text.title}
      entry={entry}
      removal={start.edited && text.removal}
      onDone={onDone}
    >
      <Card gap="lg">
        <SegmentedField control={control} name="bureau" label={text.bureau} options={BUREAUS} />
        <Field label={text.items} error={fieldState.error?.message}>
          {RAISE_ITEMS.map((item) => (
            <Checkbox
              key={item}
              label={ITEM_NAMES[item][language]}
              value={items.value.includes(item)}
              onChange={() => items.onChange(toggleItem(items.value, item))}
            />
          ))}
        </Field>
        <TextField
          control={control}
          name="date"
          label={text.date}
          hint={text.dateHint}
          inputMode="numeric"
        />
      </Card>
      <Card title={text.result} gap="lg">
        <TextField
          control={control}
          name="points"
          label={text.points}
          hint={text.pointsHint}
          inputMode="numeric"
        />
        <TextField
          control={control}
          name="score"
          label={text.score}
          hint={text.scoreHint}
          inputMode="numeric"
        />
      </Card>
    </EntryPage>
  );
}
