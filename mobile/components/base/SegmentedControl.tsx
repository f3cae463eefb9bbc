import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { tick } from '@/services/device/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const Track = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  padding: 3px;
  border-radius: ${({ theme }) => theme.radius.md}px;
  background-color: ${({ theme }) => theme.colors.faintLine};
`;

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, radius, space, shadow } = useTheme();
  const segment = { flexGrow: 1, paddingHorizontal: space.sm, borderRadius: radius.md - 2 };
  const chosen = { backgroundColor: colors.surface, boxShadow: shadow };
  return (
    <Track role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            style={[segment, isChosen && chosen]}
            onPress={() => {
              tick();
              onChange(option.value);
            }}
          >
            <Text
              variant="small"
              weight="600"
              align="center"
              color={isChosen ? 'primary' : 'muted'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Track>
  );
}
