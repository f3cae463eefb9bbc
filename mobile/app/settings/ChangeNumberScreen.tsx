import { numberChangeInput, type SentCode } from '@csf/contract/auth/schemas';
import { formatPhone } from '@csf/contract/input/phone';
import { useState, type ReactElement } from 'react';
import { CodeSheet } from '@/components/auth/CodeSheet';
import { verifyText } from '@/components/auth/words';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Page } from '@/components/base/Page';
import { showToast } from '@/components/base/Toast';
import { PasswordField, TextField } from '@/components/form/TextField';
import { contactText, passwordText, settingsText } from '@/components/settings/words';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useConfirmNumberMutation, useSendNumberCodeMutation } from '@/services/api/members';

export function ChangeNumberScreen({ navigation }: ScreenProps<'ChangeNumber'>): ReactElement {
  const text = useText(contactText);
  const verify = useText(verifyText);
  const title = useText(settingsText).number;
  const passwordLabel = useText(passwordText).current;
  const [sendCode] = useSendNumberCodeMutation();
  const [confirmNumber] = useConfirmNumberMutation();
  const [sent, setSent] = useState<SentCode>();
  const form = useSchemaForm(
    numberChangeInput,
    { phone: '', password: '' },
    { fieldOfError: { subscriber_mismatch: 'phone', sms_limit: 'phone' } },
  );
  const ask = (): Promise<void> => sendCode({ body: form.getValues() }).unwrap().then(setSent);
  const send = form.submit(ask);

  async function confirm(code: string): Promise<void> {
    await confirmNumber({ body: { code } }).unwrap();
    setSent(undefined);
    showToast(text.numberSaved);
    if (navigation.isFocused()) navigation.popTo('Settings');
  }

  return (
    <Page
      title={title}
      footer={
        <Button label={verify.sendCode} needsNetwork loading={form.isSubmitting} onPress={send} />
      }
    >
      <Card gap="lg">
        <TextField
          control={form.control}
          name="phone"
          label={text.number}
          hint={text.numberHint}
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={passwordLabel}
          onSubmitEditing={send}
        />
      </Card>
      {sent && (
        <CodeSheet
          title={title}
          message={verify.sentTo(formatPhone(sent.phone))}
          sent={sent}
          onConfirm={confirm}
          onResend={ask}
          onClose={() => setSent(undefined)}
        />
      )}
    </Page>
  );
}
