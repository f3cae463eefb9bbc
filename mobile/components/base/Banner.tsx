import type { ReactElement, ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { useIsCramped } from '@/hooks/useIsCramped';
import type { Tone } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle',
  secondary: 'bulb',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  neutral: 'information-circle',
};

const Panel = styled.View<{ $tone: Tone }>`
  flex-direction: row;
  gap: ${({ theme }) => theme.space.sm}px;
  padding: ${({ theme }) => theme.space.md}px;
  border-radius: ${({ theme }) => theme.radius.md}px;
  border: 1px solid ${({ theme }) => theme.colors.faintLine};
  background-color: ${({ theme, $tone }) => theme.tones[$tone].tint};
`;

interface BannerProps {
  message: string;
  title?: string;
  /** A `danger` banner is announced when it appears. */
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
  children?: ReactNode;
}

export function Banner({
  message,
  title,
  tone = 'primary',
  icon,
  action,
  children,
}: BannerProps): ReactElement {
  const { tones, space } = useTheme();
  const isCramped = useIsCramped();
  return (
    <Panel $tone={tone} role={tone === 'danger' ? 'alert' : undefined}>
      {!isCramped && <Icon name={icon ?? TONE_ICONS[tone]} color={tones[tone].text} />}
      <Stack gap="xs" grow>
        {title !== undefined && (
          <Text variant="small" weight="700" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="small">{message}</Text>
        {children}
        {action && (
          <Inline style={{ marginLeft: -space.xs, marginVertical: -space.sm }}>
            <Button variant="text" compact {...action} />
          </Inline>
        )}
      </Stack>
    </Panel>
  );
}
