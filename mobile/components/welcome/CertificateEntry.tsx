import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { useOffering } from '@/hooks/useOffering';
import { usePermission } from '@/hooks/usePermission';
import { useText } from '@/hooks/useText';
import { welcomeText } from './words';

/** Hidden once the storage permission is denied. */
export function CertificateEntry(): ReactElement | null {
  const text = useText(welcomeText);
  const navigation = useNavigation();
  const { canOpen } = useOffering();
  const storage = usePermission('storage');
  if (storage.state === 'denied' || !canOpen('CertificateSignIn')) return null;
  return (
    <Button
      variant="text"
      compact
      icon="key"
      label={text.certificate}
      onPress={() => navigation.navigate('CertificateSignIn')}
    />
  );
}
