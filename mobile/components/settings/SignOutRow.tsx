import { useState, type ReactElement } from 'react';
import { Row } from '@/components/base/Row';
import { ConfirmSheet } from '@/components/base/Sheet';
import { useSession } from '@/hooks/useSession';
import { useText } from '@/hooks/useText';
import { settingsText } from './words';

export function SignOutRow(): ReactElement {
  const text = useText(settingsText);
  const { signOut } = useSession();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Row icon="log-out" tone="neutral" title={text.signOut} onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={isAsking}
        title={text.signOutTitle}
        message={text.signOutMessage}
        confirmLabel={text.signOut}
        onConfirm={signOut}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
