import { emailChangeInput } from '@csf/contract/auth/schemas';
import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Page } from '@/components/base/Page';
import { showToast } from '@/components/base/Toast';
import { PasswordField, TextField } from '@/components/form/TextField';
import { contactText, passwordText, settingsText } from '@/components/settings/words';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useChangeEmailMutation } from '@/services/api/members';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactElement {
  const text = useText(contactText);
  const title = useText(settingsText).email;
  const passwordLabel = useText(passwordText).current;
  const [changeEmail] = useChangeEmailMutation();
  const form = useSchemaForm(emailChangeInput, { email: '', password: '' });
  const save = form.submit(async (body) => {
    await changeEmail({ body }).unwrap();
    showToast(text.emailSaved);
    if (navigation.isFocused()) navigation.popTo('Settings');
  });
  return (
    <Page
      title={title}
      footer={
        <Button label={text.saveEmail} needsNetwork loading={form.isSubmitting} onPress={save} />
      }
    >
      <Card gap="lg">
        <TextField
          control={form.control}
          name="email"
          label={text.email}
          hint={text.emailHint}
          inputMode="email"
          autoComplete="email"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={passwordLabel}
          onSubmitEditing={save}
        />
      </Card>
    </Page>
  );
}
