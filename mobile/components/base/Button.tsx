import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useOnline } from '@/hooks/useOnline';
import type { Theme, Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text, textColor, type TextColor } from './Text';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'danger' | 'text';

interface PressProps {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** Shows a spinner and ignores taps. */
  loading?: boolean;
  /** Disables it while the device is offline. */
  needsNetwork?: boolean;
}

export interface ButtonProps extends PressProps {
  variant?: Variant;
  icon?: IconName;
  /** Smaller, for a card or a row. */
  compact?: boolean;
  /** What a screen reader says, where the label alone is unclear. */
  'aria-label'?: string;
}

function lookOf(
  { colors, tones }: Theme,
  variant: Variant,
  isOff: boolean,
): { face?: string; ink: TextColor } {
  if (isOff) return { face: variant === 'text' ? undefined : tones.neutral.tint, ink: 'subtle' };
  if (variant === 'primary') return { face: colors.button, ink: 'onButton' };
  if (variant === 'danger') return { face: colors.dangerButton, ink: 'onButton' };
  return { face: variant === 'secondary' ? tones.primary.tint : undefined, ink: 'primary' };
}

function useIsBlocked({ disabled, loading, needsNetwork }: PressProps): boolean {
  const isOnline = useOnline();
  return Boolean(disabled || loading || (needsNetwork && !isOnline));
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, compact, loading } = props;
  const theme = useTheme();
  const isBlocked = useIsBlocked(props);
  const { face, ink } = lookOf(theme, variant, isBlocked && !loading);
  const color = textColor(theme, ink);
  return (
    <Touchable
      aria-label={props['aria-label'] ?? label}
      aria-busy={loading}
      disabled={isBlocked}
      onPress={() => onPress()}
      style={{
        minHeight: compact || !face ? theme.touchSize : 52,
        maxWidth: '100%',
        paddingHorizontal: face ? theme.space.lg : theme.space.xs,
        paddingVertical: theme.space.sm,
        borderRadius: theme.radius.md,
        backgroundColor: face,
        // A pale face is the backdrop's own colour.
        boxShadow:
          face && ink !== 'onButton' ? `inset 0 0 0 1px ${theme.colors.faintLine}` : undefined,
        // Grey, not faded: the label of a disabled button often says why.
        opacity: 1,
      }}
    >
      <Inline justify="center">
        {loading && <ActivityIndicator aria-hidden color={color} />}
        {icon && !loading && <Icon name={icon} size={18} color={color} />}
        <Text variant={compact ? 'small' : 'label'} weight="600" color={ink} align="center">
          {label}
        </Text>
      </Inline>
    </Touchable>
  );
}

/** An icon alone, as in the title card's slots. `label` is what a screen reader says. */
export function IconButton(props: PressProps & { icon: IconName; tone?: Tone }): ReactElement {
  const { label, onPress, icon, tone = 'primary', loading } = props;
  const { tones } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={useIsBlocked(props)}
      onPress={() => onPress()}
      style={{ alignItems: 'center' }}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={tones[tone].fill} />
      ) : (
        <Icon name={icon} size={24} tone={tone} />
      )}
    </Touchable>
  );
}
