import { addressForm } from '@csf/contract/valuations/schemas';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Stack } from '@/components/base/Layout';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { AddressResults } from './AddressResults';
import { valuationText } from './words';

export function PropertyForm(): ReactElement {
  const text = useText(valuationText);
  const form = useSchemaForm(addressForm, { q: '' });
  const [searched, setSearched] = useState<string>();
  const submit = form.submit(async ({ q }) => setSearched(q));
  return (
    <Stack>
      <Card>
        <TextField
          control={form.control}
          name="q"
          label={text.address}
          placeholder={text.addressExample}
          hint={text.addressHint}
          returnKeyType="search"
          onSubmitEditing={submit}
        />
        <Button label={text.search} icon="search" needsNetwork onPress={submit} />
      </Card>
      {searched !== undefined && (
        <AddressResults
          key={form.formState.submitCount}
          search={searched}
          onValued={() => setSearched(undefined)}
        />
      )}
    </Stack>
  );
}
