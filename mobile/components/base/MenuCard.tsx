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
}

export function MenuCard({
  description,
  checked,
  icon,
  tone,
  ...row
}: MenuCardProps): ReactElement {
  const theme = useTheme();
  const isChoice = checked !== undefined;
  const ring = checked && { boxShadow: `0 0 0 2px ${theme.tones.primary.fill}` };
  return (
    <Touchable
      role={isChoice ? 'checkbox' : 'button'}
      aria-checked={checked}
      disabled={row.disabled}
      onPress={() => row.onPress()}
      style={[cardStyle(theme), ring]}
    >
      <RowContent
        subtitle={description}
        leading={icon && <RoundIcon name={icon} tone={tone} size={48} />}
        trailing={isChoice ? <CheckMark checked={checked} /> : undefined}
        {...row}
      />
    </Touchable>
  );
}

export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  return checked ? (
    <Icon name="checkbox" size={26} />
  ) : (
    <Icon name="square-outline" size={26} tone="neutral" />
  );
}
