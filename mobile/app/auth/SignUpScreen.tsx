import { NewAccountCard } from '@/components/auth/NewAccountCard';
import type { ReactElement } from 'react';
import { accountText } from '@/components/auth/words';
import { Button } from '@/components/base/Button';
import { Inline } from '@/components/base/Layout';
import { Page } from '@/components/base/Page';
import { Text } from '@/components/base/Text';
import { DocumentLink } from '@/components/consents/DocumentLink';
import { useNewAccountForm } from '@/hooks/auth/useNewAccountForm';
import { useText } from '@/hooks/useText';

export function SignUpScreen(): ReactElement {
  const text = useText(accountText);
  const { form, submit } = useNewAccountForm();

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
      <NewAccountCard form={form} submit={submit} />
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
