import type { ReactElement, ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { useIsCramped } from '@/hooks/useIsCramped';
import type { Tone } from '@/theme';
import { compiled } from '@/theme/compiled';
import { Icon, RoundIcon, type IconName } from './Icon';
import { Inline, Stack } from './Layout';
import { Text, type TextColor } from './Text';
import { Touchable } from './Touchable';

/** The round icon and the gap after it. */
const ICON_COLUMN = 52;

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the round icon. */
  leading?: ReactNode;
  /** The amount at the right, and a line below it. */
  value?: string;
  valueColor?: TextColor;
  valueNote?: string;
  /** In place of the chevron. Put a control here only in a row that has no `onPress`. */
  trailing?: ReactNode;
  /** Below the subtitle, such as badges. */
  children?: ReactNode;
  /** Across the row's foot, where the amount leaves a line too little room. */
  footnote?: ReactNode;
  onPress?: () => void;
  /** Its screen is open beside the list. */
  isOpen?: boolean;
  disabled?: boolean;
}

export function RowContent(props: RowProps): ReactElement {
  const { title, subtitle, icon, tone, leading, value, valueColor, valueNote, trailing } = props;
  const isCramped = useIsCramped();
  const amount = value !== undefined && (
    <Stack
      gap="none"
      align={isCramped ? 'flex-start' : 'flex-end'}
      style={!isCramped && { maxWidth: '55%' }}
    >
      <Text variant="label" color={valueColor} align={isCramped ? 'left' : 'right'}>
        {value}
      </Text>
      {valueNote !== undefined && (
        <Text variant="caption" color="subtle">
          {valueNote}
        </Text>
      )}
    </Stack>
  );
  return (
    <Inline gap="md">
      {!isCramped && (leading ?? (icon && <RoundIcon name={icon} tone={tone} />))}
      <Stack gap="none" grow>
        <Text variant="label">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
        {isCramped && amount}
        {Boolean(props.children) && (
          <Stack gap="xs" style={{ marginTop: 4 }}>
            {props.children}
          </Stack>
        )}
      </Stack>
      {!isCramped && amount}
      {trailing ?? (props.onPress && <Icon name="chevron-forward" size={18} tone="neutral" />)}
    </Inline>
  );
}

/** A line of a list inside a card: round icon, two lines of text, amount. */
export function Row(props: RowProps): ReactElement {
  const { space, radius, tones } = useTheme();
  const { tint } = tones.primary;
  const style = [
    compiled({ paddingVertical: space.xs, borderRadius: radius.sm }),
    props.isOpen && { backgroundColor: tint, boxShadow: `-8px 0 ${tint}, 8px 0 ${tint}` },
  ];
  const indent = useIsCramped() ? 0 : ICON_COLUMN;
  const content = (
    <>
      <RowContent {...props} />
      {Boolean(props.footnote) && <Stack style={{ marginLeft: indent }}>{props.footnote}</Stack>}
    </>
  );
  if (!props.onPress)
    return (
      <Stack gap="none" style={style}>
        {content}
      </Stack>
    );
  return (
    <Touchable
      aria-current={props.isOpen || undefined}
      style={style}
      disabled={props.disabled}
      onPress={() => props.onPress?.()}
    >
      {content}
    </Touchable>
  );
}

interface FactProps {
  label: string;
  value: string;
  color?: TextColor;
}

/** A label with its value at the right. */
export function Fact({ label, value, color }: FactProps): ReactElement {
  return (
    <Inline wrap justify="space-between">
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant="small" weight="600" color={color}>
        {value}
      </Text>
    </Inline>
  );
}
