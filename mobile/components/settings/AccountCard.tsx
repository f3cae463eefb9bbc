import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Row';
import { useSession } from '@/hooks/useSession';
import { useText } from '@/hooks/useText';
import { settingsText } from './words';

export function AccountCard(): ReactElement | null {
  const text = useText(settingsText);
  const { user } = useSession();
  return (
    user && (
      <Card>
        <Row icon="person" title={user.name ?? text.myAccount} subtitle={user.email} />
      </Card>
    )
  );
}
