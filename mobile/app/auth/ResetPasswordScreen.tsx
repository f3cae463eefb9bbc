import { newPassword, smsCode } from '@csf/contract/auth/schemas';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { CODE_INPUT } from '@/components/auth/CodeCard';
import { ResetCommandHelp } from '@/components/auth/CommandHelp';
import { DemoMessageBanner } from '@/components/auth/DemoMessageBanner';
import { IdentityPage } from '@/components/auth/IdentityPage';
import { ResetApproval } from '@/components/auth/ResetApproval';
import { accountText, verifyText } from '@/components/auth/words';
import { Button } from '@/components/base/Button';
import { Page } from '@/components/base/Page';
import { EmptyState } from '@/components/base/States';
import { showToast } from '@/components/base/Toast';
import { PasswordField, TextField } from '@/components/form/TextField';
import { useIdentityCheck } from '@/hooks/auth/useIdentityCheck';
import { useOffering } from '@/hooks/useOffering';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSession } from '@/hooks/useSession';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useResetPasswordMutation, useSendResetCodeMutation } from '@/services/api/auth';
import { hasCode, isFailure, type Failure } from '@/services/http/failure';

const resetSchema = z.object({ code: smsCode, password: newPassword });

export function ResetPasswordScreen({ navigation }: ScreenProps<'ResetPassword'>): ReactElement {
  const text = useText(accountText);
  const codeLabel = useText(verifyText).code;
  const { has } = useOffering();
  const [sendCode] = useSendResetCodeMutation();
  const [resetPassword, { data: account, error }] = useResetPasswordMutation();
  const [resetId, setResetId] = useState('');
  const [awaited, setAwaited] = useState<Failure>();
  const session = useSession();

  const form = useSchemaForm(
    resetSchema,
    { code: '', password: '' },
    {
      fieldOfError: {
        code_wrong: 'code',
        code_expired: 'code',
        person_has_no_account: 'code',
        reset_not_approved: 'code',
        password_unchanged: 'password',
        password_common: 'password',
      },
    },
  );
  const check = useIdentityCheck(async (body) => {
    const sent = await sendCode({ body }).unwrap();
    setResetId(sent.resetId);
    form.resetField('code');
    return sent;
  });
  const confirm = form.submit(async (values) => {
    const body = { ...values, resetId, deviceToken: await session.deviceToken() };
    try {
      await check.minding(resetPassword({ body }).unwrap());
    } catch (refusal) {
      if (!isFailure(refusal) || refusal.code !== 'reset_needs_approval') {
        // A lost connection leaves the request waiting in the certificate app.
        if (!hasCode(refusal, 'network')) setAwaited(undefined);
        throw refusal;
      }
      if (awaited) showToast(text.notApprovedYet);
      setAwaited(refusal);
    }
  });

  if (!has('identity')) {
    return (
      <Page title={text.reset}>
        <ResetCommandHelp />
      </Page>
    );
  }
  if (account) {
    const signIn = { label: text.signIn, onPress: () => navigation.popTo('SignIn') };
    return (
      <Page title={text.reset}>
        <EmptyState
          icon="checkmark-circle"
          tone="success"
          title={text.resetDone}
          message={text.resetDoneNote(account.email)}
          action={signIn}
        />
      </Page>
    );
  }
  if (awaited) {
    return (
      <Page
        title={text.reset}
        footer={
          <Button
            label={text.approved}
            needsNetwork
            loading={form.isSubmitting}
            onPress={confirm}
          />
        }
      >
        <ResetApproval refusal={awaited} />
        <DemoMessageBanner phone={check.sent?.phone} />
      </Page>
    );
  }
  return (
    <IdentityPage
      title={text.reset}
      heading={text.resetHeading}
      check={check}
      confirm={{ label: text.setPassword, loading: form.isSubmitting, onPress: confirm }}
      codeFields={
        <>
          <TextField control={form.control} name="code" label={codeLabel} {...CODE_INPUT} />
          <PasswordField
            isNew
            control={form.control}
            name="password"
            label={text.newPassword}
            hint={text.passwordRule}
            onSubmitEditing={confirm}
          />
          {hasCode(error, 'person_has_no_account') && (
            <Button
              variant="secondary"
              label={text.signUp}
              onPress={() => navigation.replace('SignUp')}
            />
          )}
        </>
      }
    />
  );
}
