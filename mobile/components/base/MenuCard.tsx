import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { cardStyle } from './Card';
import { Icon, RoundIcon } from './Icon';
import { RowContent, type RowProps } from './Row';
import { Touchable } from './Touchable';

interface MenuCardProps extends Omit<RowProps, 'subtitle'> {
  description?: string;
  onPress: () => void;
  /** Makes the card a checkbox. */
  checked?: boolean;
  /** In place of a checkbox, where only one can be chosen. */
  isRadio?: boolean;
}

export function MenuCard({
  description,
  checked,
  isRadio,
  icon,
  tone,
  ...row
}: MenuCardProps): ReactElement {
  const theme = useTheme();
  const isChoice = checked !== undefined;
  const role = isRadio ? 'radio' : 'checkbox';
  const ring = checked && { boxShadow: `0 0 0 2px ${theme.tones.primary.fill}` };
  return (
    <Touchable
      role={isChoice ? role : 'button'}
      aria-checked={checked}
      disabled={row.disabled}
      onPress={() => row.onPress()}
      style={[cardStyle(theme), ring]}
    >
      <RowContent
        subtitle={description}
        leading={icon && <RoundIcon name={icon} tone={tone} size={48} />}
        trailing={isChoice ? <CheckMark checked={checked} role={role} /> : undefined}
        {...row}
      />
    </Touchable>
  );
}

const MARKS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
} as const;

export function CheckMark({
  checked,
  role = 'checkbox',
}: {
  checked: boolean;
  role?: keyof typeof MARKS;
}): ReactElement {
  const { on, off } = MARKS[role];
  return <Icon name={checked ? on : off} size={26} tone={checked ? 'primary' : 'neutral'} />;
}
