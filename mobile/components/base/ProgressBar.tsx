import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { Tone } from '@/theme';

const Track = styled.View`
  height: 8px;
  border-radius: 4px;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.faintLine};
`;

interface ProgressBarProps {
  /** From 0 to 1. More fills the bar. */
  value: number;
  /** What a screen reader calls it. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ value, label, tone = 'primary' }: ProgressBarProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].fill;
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <View style={{ width: `${percent}%`, height: 8, borderRadius: 4, backgroundColor }} />
    </Track>
  );
}
