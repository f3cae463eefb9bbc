import { passwordChangeInput } from '@csf/contract/auth/schemas';
import type { z } from 'zod';
import { showToast } from '@/components/base/Toast';
import { passwordText } from '@/components/settings/words';
import { useChangePasswordMutation } from '@/services/api/settings';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';

type Passwords = z.input<typeof passwordChangeInput>;

interface PasswordChangeForm {
  form: SchemaForm<Passwords, Passwords>;
  save: () => Promise<void>;
}

export function usePasswordChangeForm(onSaved: () => void): PasswordChangeForm {
  const text = useText(passwordText);
  const form = useSchemaForm(
    passwordChangeInput,
    { currentPassword: '', newPassword: '' },
    { fieldOfError: { wrong_password: 'currentPassword', password_common: 'newPassword' } },
  );
  const [changePassword] = useChangePasswordMutation();
  const save = form.submit(async (body) => {
    await changePassword({ body }).unwrap();
    showToast(text.saved);
    onSaved();
  });
  return { form, save };
}
