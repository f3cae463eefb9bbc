import type { ReactElement } from 'react';
import { RoundIcon, type IconName } from '@/components/base/Icon';
import { Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import type { Tone } from '@/theme';

interface StandingProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** Where an approval stands. A screen reader hears each change. */
export function Standing({ icon, tone, title, message }: StandingProps): ReactElement {
  return (
    <Stack gap="sm" align="center" aria-live="polite">
      <RoundIcon name={icon} tone={tone} size={64} />
      <Text variant="heading" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
    </Stack>
  );
}
