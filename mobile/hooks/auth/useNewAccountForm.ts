import { signUpInput } from '@csf/contract/auth/schemas';
import type { z } from 'zod';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { useSession } from '@/hooks/useSession';
import { useSignUpMutation } from '@/services/api/auth';

export interface NewAccountForm {
  form: SchemaForm<z.input<typeof signUpInput>, z.output<typeof signUpInput>>;
  submit: () => Promise<void>;
}

export function useNewAccountForm(setupCode?: string): NewAccountForm {
  const session = useSession();
  const [signUp] = useSignUpMutation();
  const form = useSchemaForm(
    signUpInput,
    { email: '', password: '' },
    { fieldOfError: { email_taken: 'email', password_common: 'password' } },
  );
  const submit = form.submit((values) =>
    signUp({ body: { ...values, setupCode } })
      .unwrap()
      .then(session.start),
  );
  return { form, submit };
}
