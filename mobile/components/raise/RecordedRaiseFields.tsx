import { inItemOrder, ITEM_NAMES, RAISE_ITEMS } from '@csf/contract/raise/items';
import type { RecordedRaiseForm, RecordedRaiseInput } from '@csf/contract/raise/recorded-schemas';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Card } from '@/components/base/Card';
import { Field } from '@/components/form/Field';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import { Checkbox } from '@/components/form/Toggle';
import { useLanguage, useText } from '@/hooks/useText';
import { recordFormText } from './direct-words';

const BUREAUS = [
  { value: 'KCB', label: 'KCB' },
  { value: 'NICE', label: 'NICE' },
] as const;

export function RecordedRaiseFields({
  control,
}: {
  control: Control<RecordedRaiseForm, unknown, RecordedRaiseInput>;
}): ReactElement {
  const text = useText(recordFormText);
  const language = useLanguage();
  const { field: items, fieldState } = useController({ control, name: 'items' });
  return (
    <>
      <Card gap="lg">
        <SegmentedField control={control} name="bureau" label={text.bureau} options={BUREAUS} />
        <Field label={text.items} error={fieldState.error?.message}>
          {RAISE_ITEMS.map((item) => (
            <Checkbox
              key={item}
              label={ITEM_NAMES[item][language]}
              value={items.value.includes(item)}
              onChange={(isOn) =>
                items.onChange(
                  isOn
                    ? inItemOrder([...items.value, item])
                    : items.value.filter((other) => other !== item),
                )
              }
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
    </>
  );
}
