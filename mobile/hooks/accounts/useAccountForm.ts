import { accountInput, type AccountInput } from '@csf/contract/accounts/input';
import type { Account } from '@csf/contract/accounts/schemas';
import { formatNumber } from '@csf/contract/money/format';
import type { z } from 'zod';
import { accountFormText } from '@/components/accounts/form-words';
import { showToast } from '@/components/base/Toast';
import type { Entry } from '@/components/form/EntryPage';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import {
  useAddAccountMutation,
  useChangeAccountMutation,
  useDeleteTypedAccountMutation,
} from '@/services/api/accounts';

interface AccountEntry extends Entry {
  form: SchemaForm<z.input<typeof accountInput>, AccountInput>;
  isDeleted: boolean;
}

export function useAccountForm(account: Account | undefined): AccountEntry {
  const text = useText(accountFormText);
  const toastFailure = useFailureToast();
  const form = useSchemaForm(accountInput, {
    name: account?.name ?? '',
    kind: account?.kind ?? '',
    balance: typeof account?.balance === 'number' ? formatNumber(account.balance) : '',
    institutionId: account?.institutionId ?? '',
  });
  const [add, adding] = useAddAccountMutation();
  const [change, changing] = useChangeAccountMutation();
  const [remove, removing] = useDeleteTypedAccountMutation();
  const params = account && { id: account.id };
  return {
    form,
    save: form.submit(async (body) => {
      await (params ? change({ params, body }) : add({ body })).unwrap();
      showToast(text.saved);
    }),
    remove: () => params && void remove({ params }).unwrap().catch(toastFailure),
    isBusy: form.isSubmitting || removing.isLoading,
    isDirty: form.formState.isDirty,
    isDone: adding.isSuccess || changing.isSuccess || removing.isSuccess,
    isDeleted: removing.isSuccess,
  };
}
