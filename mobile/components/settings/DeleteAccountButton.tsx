import { useState, type ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { ConfirmSheet } from '@/components/base/Sheet';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useSession } from '@/hooks/useSession';
import { useText } from '@/hooks/useText';
import { useDeleteAccountMutation } from '@/services/api/settings';
import { deletionText, settingsText } from './words';

export function DeleteAccountButton(): ReactElement {
  const text = useText(deletionText);
  const label = useText(settingsText).deleteAccount;
  const toastFailure = useFailureToast();
  const { signOutBecause } = useSession();
  const [isAsking, setAsking] = useState(false);
  const [deleteAccount, { isLoading }] = useDeleteAccountMutation();
  const leave = (): Promise<void> => signOutBecause('account_deleted');

  return (
    <>
      <Button variant="danger" label={label} needsNetwork onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={isAsking}
        title={text.confirmTitle}
        message={text.confirmMessage}
        confirmLabel={text.confirm}
        destructive
        needsNetwork
        loading={isLoading}
        onConfirm={() => deleteAccount().unwrap().then(leave, toastFailure)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
