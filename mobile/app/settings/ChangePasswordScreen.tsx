import type { ReactElement } from 'react';
import { accountText } from '@/components/auth/words';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Page } from '@/components/base/Page';
import { PasswordField } from '@/components/form/TextField';
import { passwordText, settingsText } from '@/components/settings/words';
import { usePasswordChangeForm } from '@/hooks/settings/usePasswordChangeForm';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const text = useText(passwordText);
  const account = useText(accountText);
  const title = useText(settingsText).password;
  const { form, save } = usePasswordChangeForm(() => {
    if (navigation.isFocused()) navigation.popTo('Settings');
  });
  return (
    <Page
      title={title}
      footer={<Button label={text.save} needsNetwork loading={form.isSubmitting} onPress={save} />}
    >
      <Card gap="lg">
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={text.current}
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <PasswordField
          control={form.control}
          name="newPassword"
          label={text.next}
          hint={account.passwordRule}
          isNew
          onSubmitEditing={save}
        />
      </Card>
      <Banner message={text.others} />
    </Page>
  );
}
