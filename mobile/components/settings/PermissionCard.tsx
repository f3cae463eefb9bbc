import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { Toggle } from '@/components/form/Toggle';
import { usePermission } from '@/hooks/usePermission';
import { useText } from '@/hooks/useText';
import type { PermissionName } from '@/store/device';
import { permissionText } from './words';

export function PermissionCard({ name }: { name: PermissionName }): ReactElement {
  const text = useText(permissionText);
  const { state, allow, deny } = usePermission(name);
  return (
    <Card gap="sm">
      <Toggle
        label={text[name].name}
        description={text.states[state]}
        value={state === 'granted'}
        onChange={(isOn) => (isOn ? allow() : deny())}
      />
      <Text variant="small">{text[name].unlocks}</Text>
      <Text variant="small" color="muted">
        {text[name].without}
      </Text>
    </Card>
  );
}
