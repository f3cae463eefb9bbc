import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Theme, Tone, Weight } from '@/theme';
import { compiled } from '@/theme/compiled';

export type TextColor = Tone | 'text' | 'muted' | 'subtle' | 'onButton';

export interface TextProps extends NativeTextProps {
  variant?: keyof Theme['type'];
  color?: TextColor;
  weight?: Weight;
  align?: 'left' | 'center' | 'right';
}

function isTone(theme: Theme, color: TextColor): color is Tone {
  return color in theme.tones;
}

export function textColor(theme: Theme, color: TextColor): string {
  return isTone(theme, color) ? theme.tones[color].text : theme.colors[color];
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...rest
}: TextProps): ReactElement {
  const theme = useTheme();
  const type = theme.type[variant];
  const own = compiled({
    ...type,
    color: textColor(theme, color),
    fontWeight: weight ?? type.fontWeight,
    textAlign: align,
    flexShrink: 1,
    maxWidth: '100%',
  });
  return <NativeText lineBreakStrategyIOS="hangul-word" style={[own, style]} {...rest} />;
}

/** A section's title, which a screen reader can jump to. */
export function Heading(props: TextProps): ReactElement {
  return <Text variant="heading" role="heading" aria-level={2} {...props} />;
}
