import { REPORT_LIMITS } from '@csf/contract/reports/limits';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Divider, Inline, Stack } from '@/components/base/Layout';
import { PickerField } from '@/components/form/PickerField';
import { MultilineField, TextField } from '@/components/form/TextField';
import { reportText } from '@/components/reports/words';
import type { ReportForm } from '@/hooks/agent/useReportEditor';
import { useText } from '@/hooks/useText';
import { agentText } from './words';

const EFFECTS = ['+', '-'] as const;
const HALF_OR_STACKED = { flexGrow: 1, flexBasis: 180 };

function RemoveButton({ what, onPress }: { what: string; onPress: () => void }): ReactElement {
  return (
    <Inline justify="flex-end">
      <Button
        variant="text"
        compact
        icon="trash"
        label={useText(agentText).remove(what)}
        onPress={onPress}
      />
    </Inline>
  );
}

export function FactorFields({ form }: { form: ReportForm }): ReactElement {
  const text = useText(agentText);
  const words = useText(reportText);
  const { control, isSubmitting } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'factors' });
  const effects = EFFECTS.map((value) => ({ value, label: words.effects[value] }));
  return (
    <Card title={words.factors}>
      {fields.map((field, index) => (
        <Stack key={field.id} gap="sm">
          <Inline wrap align="flex-start">
            <Stack style={HALF_OR_STACKED}>
              <TextField
                control={control}
                name={`factors.${index}.name`}
                label={text.factorName(index + 1)}
                readOnly={isSubmitting}
              />
            </Stack>
            <Stack style={HALF_OR_STACKED}>
              <PickerField
                control={control}
                name={`factors.${index}.effect`}
                label={text.factorEffect(index + 1)}
                options={effects}
              />
            </Stack>
          </Inline>
          <MultilineField
            control={control}
            name={`factors.${index}.text`}
            label={text.factorText(index + 1)}
            limit={REPORT_LIMITS.paragraph}
            numberOfLines={3}
            readOnly={isSubmitting}
          />
          {fields.length > 1 && (
            <RemoveButton what={text.factor(index + 1)} onPress={() => remove(index)} />
          )}
          <Divider />
        </Stack>
      ))}
      <Button
        variant="secondary"
        compact
        icon="add"
        label={text.addFactor}
        disabled={fields.length >= REPORT_LIMITS.factors}
        onPress={() => append({ name: '', effect: '+', text: '' })}
      />
    </Card>
  );
}

/** Tips are plain strings, which `useFieldArray` does not take. */
export function TipFields({ form }: { form: ReportForm }): ReactElement {
  const text = useText(agentText);
  const words = useText(reportText);
  const tips = useWatch({ control: form.control, name: 'tips' });

  function setTips(changed: string[]): void {
    form.clearErrors('tips');
    form.setValue('tips', changed, { shouldDirty: true });
  }

  return (
    <Card title={words.tips}>
      {tips.map((_, index) => (
        <Stack key={index} gap="none">
          <MultilineField
            control={form.control}
            name={`tips.${index}`}
            label={text.tip(index + 1)}
            limit={REPORT_LIMITS.paragraph}
            numberOfLines={3}
            readOnly={form.isSubmitting}
          />
          {tips.length > 1 && (
            <RemoveButton
              what={text.tip(index + 1)}
              onPress={() => setTips(tips.filter((_tip, other) => other !== index))}
            />
          )}
        </Stack>
      ))}
      <Button
        variant="secondary"
        compact
        icon="add"
        label={text.addTip}
        disabled={tips.length >= REPORT_LIMITS.tips}
        onPress={() => setTips([...tips, ''])}
      />
    </Card>
  );
}
