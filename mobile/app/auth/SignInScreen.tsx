import { signInInput } from '@csf/contract/auth/schemas';
import type { ReactElement } from 'react';
import { CodeSheet } from '@/components/auth/CodeSheet';
import { EmailField } from '@/components/auth/EmailField';
import { accountText } from '@/components/auth/words';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Page } from '@/components/base/Page';
import { PasswordField } from '@/components/form/TextField';
import { CertificateEntry } from '@/components/welcome/CertificateEntry';
import { SignedOutBanner } from '@/components/welcome/SignedOutBanner';
import { useSignIn } from '@/hooks/auth/useSignIn';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { hasCode } from '@/services/http/failure';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const text = useText(accountText);
  const { begin, error, waiting } = useSignIn();
  const form = useSchemaForm(
    signInInput,
    { email: '', password: '' },
    {
      fieldOfError: {
        wrong_credentials: 'password',
        password_locked: 'password',
        account_expired: 'email',
        number_lost: 'password',
        verification_locked: 'password',
        sms_limit: 'password',
      },
    },
  );
  const submit = form.submit(begin);

  function resetInstead(): void {
    waiting?.onClose();
    navigation.navigate('ResetPassword');
  }

  return (
    <Page
      title={text.signIn}
      footer={
        <Button label={text.signIn} needsNetwork loading={form.isSubmitting} onPress={submit} />
      }
    >
      <SignedOutBanner />
      <Card gap="lg">
        <EmailField control={form.control} onNext={() => form.setFocus('password')} />
        <PasswordField
          control={form.control}
          name="password"
          label={text.password}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
      </Card>
      {hasCode(error, 'account_expired') && (
        <Button
          variant="secondary"
          label={text.signUp}
          onPress={() => navigation.replace('SignUp')}
        />
      )}
      <Button variant="text" compact label={text.forgot} onPress={resetInstead} />
      <CertificateEntry />
      {waiting && (
        <CodeSheet
          title={text.secondStep}
          message={text.secondStepNote}
          otherWay={{ label: text.numberChanged, onPress: resetInstead }}
          {...waiting}
        />
      )}
    </Page>
  );
}
