import type { ReactElement } from 'react';
import { AccountForm } from '@/components/accounts/AccountForm';
import { accountFormText } from '@/components/accounts/form-words';
import { StoredEntry } from '@/components/form/StoredEntry';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useAccountQuery } from '@/services/api/accounts';

export function AccountFormScreen({ route }: ScreenProps<'AccountForm'>): ReactElement {
  const text = useText(accountFormText);
  const id = route.params?.id ?? '';
  const query = useAccountQuery({ params: { id } }, { skip: !id });
  if (!id) return <AccountForm account={undefined} />;
  return (
    <StoredEntry key={id} title={text.edit} query={query} found={query.currentData}>
      {(account) => <AccountForm account={account} />}
    </StoredEntry>
  );
}
