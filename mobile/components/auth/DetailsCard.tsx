import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { TextField } from '@/components/form/TextField';
import type { IdentityCheck } from '@/hooks/auth/useIdentityCheck';
import { useText } from '@/hooks/useText';
import { SimNumberOffer } from './SimNumberOffer';
import { verifyText } from './words';

export function DetailsCard({
  heading,
  check,
}: {
  heading: string;
  check: IdentityCheck;
}): ReactElement {
  const text = useText(verifyText);
  const { control, setFocus } = check.form;
  return (
    <Card gap="lg" title={heading}>
      <TextField
        control={control}
        name="name"
        label={text.name}
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('birthDate')}
      />
      <TextField
        control={control}
        name="birthDate"
        label={text.birthDate}
        hint={text.birthDateHint}
        inputMode="numeric"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <TextField
        control={control}
        name="phone"
        label={text.phone}
        placeholder="010-0000-0000"
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="send"
        onSubmitEditing={check.send}
      />
      <SimNumberOffer form={check.form} />
    </Card>
  );
}
