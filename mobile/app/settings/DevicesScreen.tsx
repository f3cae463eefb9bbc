import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Card } from '@/components/base/Card';
import { Page } from '@/components/base/Page';
import { QueryState } from '@/components/base/States';
import { DeviceRow } from '@/components/settings/DeviceRow';
import { devicesText, settingsText } from '@/components/settings/words';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useDevicesQuery } from '@/services/api/settings';

export function DevicesScreen({ navigation }: ScreenProps<'Devices'>): ReactElement {
  const text = useText(devicesText);
  const label = useText(settingsText).password;
  const query = useDevicesQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <Page title={text.title} query={query}>
      <QueryState query={query}>
        {({ items }) => (
          <Card gap="sm">
            {items.map((device) => (
              <DeviceRow key={device.id} device={device} />
            ))}
          </Card>
        )}
      </QueryState>
      <Banner
        message={text.advice}
        action={{ label, onPress: () => navigation.navigate('ChangePassword') }}
      />
    </Page>
  );
}
