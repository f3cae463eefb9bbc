import { accountInput, type AccountInput } from '@csf/contract/accounts/input';
import type { Account } from '@csf/contract/accounts/schemas';
import type { z } from 'zod';
import { accountFormText } from '@/components/accounts/form-words';
import { type FormEntry, useEntry } from '@/hooks/useEntry';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import {
  useAddAccountMutation,
  useChangeAccountMutation,
  useDeleteTypedAccountMutation,
} from '@/services/api/accounts';
import { asTyped } from '@/utils/as-typed';

type AccountEntry = FormEntry<z.input<typeof accountInput>, AccountInput>;

export function useAccountForm(account: Account | undefined): AccountEntry {
  const text = useText(accountFormText);
  const form = useSchemaForm(accountInput, {
    name: account?.name ?? '',
    kind: account?.kind ?? '',
    balance: asTyped(account?.balance),
    institutionId: account?.institutionId ?? '',
  });
  return useEntry(form, account?.id, {
    add: useAddAccountMutation(),
    change: useChangeAccountMutation(),
    remove: useDeleteTypedAccountMutation(),
    wordSaved: () => text.saved,
  });
}
