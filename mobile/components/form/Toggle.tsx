import type { ReactElement, ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import styled from 'styled-components/native';
import { Inline, Stack } from '@/components/base/Layout';
import { CheckMark } from '@/components/base/MenuCard';
import { RowContent } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { useIsCramped } from '@/hooks/useIsCramped';
import type { Bound } from './Field';

interface ToggleProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const Track = styled.View<{ $isOn: boolean }>`
  width: 50px;
  padding: 3px;
  border-radius: ${({ theme }) => theme.radius.round}px;
  align-items: ${({ $isOn }) => ($isOn ? 'flex-end' : 'flex-start')};
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.button : theme.tones.neutral.fill)};
`;

const Knob = styled.View`
  width: 24px;
  height: 24px;
  border-radius: 12px;
  background-color: ${({ theme }) => theme.colors.onButton};
`;

/** The whole row is the control, so that a thumb and a screen reader meet one large target. */
function CheckableRow({
  role,
  label,
  description,
  value,
  onChange,
  disabled,
  children,
}: ToggleProps & { role: 'switch' | 'checkbox'; children: ReactNode }): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      {children}
    </Touchable>
  );
}

export function Toggle(props: ToggleProps): ReactElement {
  const { label, description, value } = props;
  const isCramped = useIsCramped();
  return (
    <CheckableRow {...props} role="switch">
      <RowContent
        title={label}
        subtitle={isCramped ? undefined : description}
        trailing={
          <Track $isOn={value}>
            <Knob />
          </Track>
        }
      />
      {isCramped && description !== undefined && (
        <Text variant="small" color="muted">
          {description}
        </Text>
      )}
    </CheckableRow>
  );
}

export function Checkbox(props: ToggleProps): ReactElement {
  const { label, description, value } = props;
  return (
    <CheckableRow {...props} role="checkbox">
      <Inline gap="md">
        <CheckMark checked={value} />
        <Stack gap="none" grow>
          <Text weight="500">{label}</Text>
          {description !== undefined && (
            <Text variant="small" color="muted">
              {description}
            </Text>
          )}
        </Stack>
      </Inline>
    </CheckableRow>
  );
}

type BoundToggleProps<Values extends FieldValues, Output> = Bound<Values, Output> &
  Omit<ToggleProps, 'value' | 'onChange'>;

export function ToggleField<Values extends FieldValues, Output>({
  control,
  name,
  ...toggle
}: BoundToggleProps<Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  return <Toggle value={Boolean(field.value)} onChange={field.onChange} {...toggle} />;
}
