import { signUpInput } from '@csf/contract/auth/schemas';
import type { ReactElement } from 'react';
import { EmailField } from '@/components/auth/EmailField';
import { accountText } from '@/components/auth/words';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Inline } from '@/components/base/Layout';
import { Page } from '@/components/base/Page';
import { Text } from '@/components/base/Text';
import { DocumentLink } from '@/components/consents/DocumentLink';
import { PasswordField } from '@/components/form/TextField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSession } from '@/hooks/useSession';
import { useText } from '@/hooks/useText';
import { useSignUpMutation } from '@/services/api/auth';

export function SignUpScreen(): ReactElement {
  const text = useText(accountText);
  const session = useSession();
  const [signUp] = useSignUpMutation();
  const form = useSchemaForm(
    signUpInput,
    { email: '', password: '' },
    { fieldOfError: { email_taken: 'email', password_common: 'password' } },
  );
  const submit = form.submit((body) => signUp({ body }).unwrap().then(session.start));

  return (
    <Page
      title={text.signUp}
      footer={
        <Button
          label={text.createAccount}
          needsNetwork
          loading={form.isSubmitting}
          onPress={submit}
        />
      }
    >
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
      <Text variant="small" color="muted" align="center">
        {text.signUpSteps}
      </Text>
      <Inline wrap justify="space-evenly">
        <DocumentLink name="terms" />
        <DocumentLink name="privacy" />
      </Inline>
    </Page>
  );
}
