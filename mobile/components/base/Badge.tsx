import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import type { Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const Pill = styled.View<{ $tone: Tone }>`
  flex-direction: row;
  align-items: center;
  align-self: flex-start;
  max-width: 100%;
  gap: ${({ theme }) => theme.space.xs}px;
  padding: 3px ${({ theme }) => theme.space.sm}px;
  border-radius: ${({ theme }) => theme.radius.sm}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].tint};
`;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { tones } = useTheme();
  return (
    <Pill $tone={tone}>
      {icon && <Icon name={icon} size={13} color={tones[tone].text} />}
      <Text variant="caption" weight="600" color={tone}>
        {label}
      </Text>
    </Pill>
  );
}
