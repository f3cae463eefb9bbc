import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Page } from '@/components/base/Page';
import { PermissionCard } from '@/components/settings/PermissionCard';
import { permissionText, settingsText } from '@/components/settings/words';
import { useText } from '@/hooks/useText';

export function PermissionsScreen(): ReactElement {
  return (
    <Page title={useText(settingsText).permissions}>
      <Banner message={useText(permissionText).optional} />
      <PermissionCard name="phone" />
      <PermissionCard name="storage" />
    </Page>
  );
}
