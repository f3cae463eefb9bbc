import type Ionicons from '@expo/vector-icons/Ionicons';
import { createElement, type ReactElement } from 'react';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { Tone } from '@/theme';
import { compiled } from '@/theme/compiled';
import { useGlyphs } from './glyphs';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** A theme colour, where no tone fits. */
  color?: string;
}

/** Decoration only. Its box keeps its size while the font is on its way, so nothing jumps. */
export function Icon({ name, size = 20, tone = 'primary', color }: IconProps): ReactElement {
  const { tones } = useTheme();
  const glyphs = useGlyphs();
  return (
    <View aria-hidden style={compiled({ width: size, height: size })}>
      {glyphs &&
        createElement(glyphs, {
          name,
          size,
          color: color ?? tones[tone].fill,
          style: { lineHeight: size },
        })}
    </View>
  );
}

const Disc = styled.View<{ $size: number; $tone: Tone }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ theme }) => theme.radius.round}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].tint};
  align-items: center;
  justify-content: center;
`;

export function RoundIcon({
  name,
  size = 40,
  tone = 'primary',
}: Omit<IconProps, 'color'>): ReactElement {
  // An empty disc would look broken.
  const opacity = useGlyphs() ? 1 : 0;
  return (
    <Disc $size={size} $tone={tone} style={{ opacity }}>
      <Icon name={name} size={size / 2} tone={tone} />
    </Disc>
  );
}
