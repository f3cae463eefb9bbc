import { suggestPlate } from '@csf/contract/valuations/plate';
import { plateForm } from '@csf/contract/valuations/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { useValuation } from '@/hooks/valuations/useValuation';
import { valuationText } from './words';

export function VehicleForm(): ReactElement {
  const text = useText(valuationText);
  const { value } = useValuation();
  const form = useSchemaForm(plateForm, { plate: '' });
  const submit = form.submit(value);
  const suggestion = suggestPlate(useWatch({ control: form.control, name: 'plate' }));
  return (
    <Card>
      <TextField
        control={form.control}
        name="plate"
        label={text.plate}
        placeholder={text.plateExample}
        hint={text.plateHint}
        returnKeyType="search"
        onSubmitEditing={submit}
      />
      {suggestion !== null && (
        <Button
          variant="secondary"
          compact
          label={text.usePlate(suggestion)}
          onPress={() => form.setValue('plate', suggestion, { shouldValidate: true })}
        />
      )}
      <Button label={text.valueVehicle} needsNetwork loading={form.isSubmitting} onPress={submit} />
    </Card>
  );
}
