import { signUpInput } from '@csf/contract/auth/schemas';
import type { z } from 'zod';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { useSession } from '@/hooks/useSession';
import { useSignInMutation, useSignUpMutation } from '@/services/api/auth';
import { hasCode } from '@/services/http/failure';

export interface NewAccountForm {
  form: SchemaForm<z.input<typeof signUpInput>, z.output<typeof signUpInput>>;
  submit: () => Promise<void>;
}

export function useNewAccountForm(setupCode?: string): NewAccountForm {
  const session = useSession();
  const [signUp] = useSignUpMutation();
  const [signIn] = useSignInMutation();
  const form = useSchemaForm(
    signUpInput,
    { email: '', password: '' },
    { fieldOfError: { password_common: 'password' } },
  );
  const submit = form.submit(async ({ email, password }) => {
    const { data: made, error } = await signUp({ body: { email, password, setupCode } });
    // The account that is in the way may be this very one, made by a try whose reply was lost.
    const mayBeOurs = hasCode(error, 'already_set_up');
    const entered = mayBeOurs ? (await signIn({ body: { email, password } })).data : made;
    if (!entered) throw error;
    await session.start(entered);
  });
  return { form, submit };
}
