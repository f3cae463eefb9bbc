import type { Device } from '@csf/contract/auth/schemas';
import { useState, type ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { Button } from '@/components/base/Button';
import { Inline } from '@/components/base/Layout';
import { Row } from '@/components/base/Row';
import { ConfirmSheet } from '@/components/base/Sheet';
import { WithAside } from '@/components/base/WithAside';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { useEndDeviceMutation } from '@/services/api/settings';
import { devicesText } from './words';

export function DeviceRow({ device }: { device: Device }): ReactElement {
  const text = useText(devicesText);
  const format = useFormat();
  const toastFailure = useFailureToast();
  const [endDevice, { isLoading }] = useEndDeviceMutation();
  const [isAsking, setAsking] = useState(false);
  const name = device.name ?? text.unnamed;

  async function end(): Promise<void> {
    await endDevice({ params: { id: device.id } })
      .unwrap()
      .catch(toastFailure);
    setAsking(false);
  }

  return (
    <>
      <WithAside
        aside={
          device.isCurrent ? (
            <Badge label={text.current} tone="primary" />
          ) : (
            <Button
              compact
              variant="secondary"
              label={text.end}
              aria-label={text.endNamed(name)}
              needsNetwork
              onPress={() => setAsking(true)}
            />
          )
        }
      >
        <Row title={name} subtitle={text.lastUsed(format.dateTime(device.lastUsedAt))}>
          {!device.isSignedIn && (
            <Inline>
              <Badge label={text.signedOut} />
            </Inline>
          )}
        </Row>
      </WithAside>
      <ConfirmSheet
        visible={isAsking}
        title={text.endTitle}
        message={text.endMessage(name)}
        confirmLabel={text.confirm}
        destructive
        needsNetwork
        loading={isLoading}
        onConfirm={end}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
