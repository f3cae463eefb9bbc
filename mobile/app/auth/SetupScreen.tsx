import { useEffect, type ReactElement } from 'react';
import { SetupLinkHelp } from '@/components/auth/CommandHelp';
import { NewAccountCard } from '@/components/auth/NewAccountCard';
import { accountText, personalText } from '@/components/auth/words';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Page } from '@/components/base/Page';
import { QueryState, Skeleton } from '@/components/base/States';
import { Text } from '@/components/base/Text';
import { useNewAccountForm } from '@/hooks/auth/useNewAccountForm';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useGoToStart } from '@/navigation/useGoToStart';
import { useConfigQuery } from '@/services/api/config';

export function SetupScreen({ route }: ScreenProps<'Setup'>): ReactElement {
  const text = useText(personalText);
  const { createAccount } = useText(accountText);
  const code = route.params?.code;
  const config = useConfigQuery();
  const { form, submit } = useNewAccountForm(code);
  const goToStart = useGoToStart();
  // A new session makes every query ask again, so this is also how a finished set-up leaves.
  const isDone = config.data?.needsSetup === false;
  useEffect(() => {
    if (isDone) goToStart();
  }, [isDone, goToStart]);

  if (!config.data?.needsSetup || !code) {
    return (
      <Page title={text.setup} query={config}>
        <QueryState query={config}>{() => (isDone ? <Skeleton /> : <SetupLinkHelp />)}</QueryState>
      </Page>
    );
  }
  return (
    <Page
      title={text.setup}
      footer={<Button label={createAccount} loading={form.isSubmitting} onPress={submit} />}
    >
      <Banner icon="lock-closed" title={text.staysHere} message={text.staysHereNote} />
      <NewAccountCard form={form} submit={submit} />
      <Text variant="small" color="muted" align="center">
        {text.nextStep}
      </Text>
    </Page>
  );
}
