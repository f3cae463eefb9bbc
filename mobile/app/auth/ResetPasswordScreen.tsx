import { newPassword, smsCode } from '@csf/contract/auth/schemas';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { CODE_INPUT } from '@/components/auth/CodeCard';
import { ResetCommandHelp } from '@/components/auth/CommandHelp';
import { IdentityPage } from '@/components/auth/IdentityPage';
import { accountText, verifyText } from '@/components/auth/words';
import { Button } from '@/components/base/Button';
import { Page } from '@/components/base/Page';
import { EmptyState } from '@/components/base/States';
import { PasswordField, TextField } from '@/components/form/TextField';
import { useIdentityCheck } from '@/hooks/auth/useIdentityCheck';
import { useOffering } from '@/hooks/useOffering';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useResetPasswordMutation, useSendResetCodeMutation } from '@/services/api/auth';
import { hasCode } from '@/services/http/failure';

const resetSchema = z.object({ code: smsCode, password: newPassword });

export function ResetPasswordScreen({ navigation }: ScreenProps<'ResetPassword'>): ReactElement {
  const text = useText(accountText);
  const codeLabel = useText(verifyText).code;
  const { has } = useOffering();
  const [sendCode] = useSendResetCodeMutation();
  const [resetPassword, { data: account, error }] = useResetPasswordMutation();
  const [resetId, setResetId] = useState('');

  const form = useSchemaForm(
    resetSchema,
    { code: '', password: '' },
    {
      fieldOfError: {
        code_wrong: 'code',
        code_expired: 'code',
        person_has_no_account: 'code',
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
  const confirm = form.submit((values) =>
    check.minding(resetPassword({ body: { ...values, resetId } }).unwrap()),
  );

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
