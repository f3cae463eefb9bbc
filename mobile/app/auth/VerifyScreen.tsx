import { email, smsCode } from '@csf/contract/auth/schemas';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { CODE_INPUT } from '@/components/auth/CodeCard';
import { IdentityPage } from '@/components/auth/IdentityPage';
import { SettingsButton } from '@/components/auth/SettingsButton';
import { accountText, verifyText } from '@/components/auth/words';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Page } from '@/components/base/Page';
import { EmptyState, Skeleton } from '@/components/base/States';
import { TextField } from '@/components/form/TextField';
import { useIdentityCheck } from '@/hooks/auth/useIdentityCheck';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSession } from '@/hooks/useSession';
import { useText } from '@/hooks/useText';
import { useSendCodeMutation, useVerificationQuery } from '@/services/api/auth';
import { useConfigQuery } from '@/services/api/config';
import { useConfirmCodeMutation, useMeQuery } from '@/services/api/members';
import { hasCode } from '@/services/http/failure';

const codeSchema = z.object({ code: smsCode, email });

export function VerifyScreen(): ReactElement {
  const text = useText(verifyText);
  const emailLabel = useText(accountText).email;
  const session = useSession();
  const sample = useConfigQuery().data?.demo?.sample;
  const verification = useVerificationQuery();
  // The account may have been verified on another device, or by a call whose reply was lost.
  useMeQuery();
  const [sendCode] = useSendCodeMutation();
  const [confirmCode, { error }] = useConfirmCodeMutation();

  const [asksEmail, setAsksEmail] = useState(false);
  if (!asksEmail && hasCode(error, 'email_taken')) setAsksEmail(true);

  const form = useSchemaForm(
    codeSchema,
    { code: '', email: session.user?.email ?? '' },
    { fieldOfError: { code_wrong: 'code', code_expired: 'code', person_has_account: 'code' } },
  );
  const check = useIdentityCheck(async (body) => {
    form.resetField('code');
    return sendCode({ body }).unwrap();
  }, verification.data);
  const confirm = form.submit((values) => {
    const body = asksEmail ? values : { code: values.code };
    return check.minding(confirmCode({ body }).unwrap());
  });

  if (verification.isLoading) {
    return (
      <Page title={text.title}>
        <Skeleton cards={1} />
      </Page>
    );
  }
  if (hasCode(error, 'person_has_account')) {
    return (
      <Page title={text.title}>
        <EmptyState
          icon="person-circle"
          title={text.hasAccount}
          message={text.hasAccountNote}
          action={{ label: text.signInToIt, onPress: () => session.signOutBecause('has_account') }}
        />
      </Page>
    );
  }
  return (
    <IdentityPage
      title={text.title}
      heading={text.heading}
      right={<SettingsButton />}
      check={check}
      confirm={{ label: text.confirm, loading: form.isSubmitting, onPress: confirm }}
      codeFields={
        <>
          <TextField
            control={form.control}
            name="code"
            label={text.code}
            onSubmitEditing={confirm}
            {...CODE_INPUT}
          />
          {asksEmail && (
            <TextField
              control={form.control}
              name="email"
              label={emailLabel}
              inputMode="email"
              autoComplete="email"
              onSubmitEditing={confirm}
            />
          )}
        </>
      }
    >
      {sample && (
        <Banner
          tone="warning"
          icon="flask"
          message={text.sampleNote}
          action={{ label: text.useSample, onPress: () => check.form.reset(sample) }}
        />
      )}
      <Button variant="text" compact label={text.otherAccount} onPress={session.signOut} />
    </IdentityPage>
  );
}
