import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { PasswordField } from '@/components/form/TextField';
import type { NewAccountForm } from '@/hooks/auth/useNewAccountForm';
import { useText } from '@/hooks/useText';
import { EmailField } from './EmailField';
import { accountText } from './words';

export function NewAccountCard({ form, submit }: NewAccountForm): ReactElement {
  const text = useText(accountText);
  return (
    <Card gap="lg" title={text.signUpHeading}>
      <EmailField control={form.control} onNext={() => form.setFocus('password')} />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={text.password}
        hint={text.passwordRule}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
    </Card>
  );
}
