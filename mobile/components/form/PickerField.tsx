import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Option } from '@/components/base/SegmentedControl';
import { useText } from '@/hooks/useText';
import { boxStyle, Field, type Bound, type FieldProps } from './Field';
import { formText } from './words';

interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

const IOS_WHEEL_HEIGHT = 120;

/** The system's own picker, outside any form. */
export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: SelectProps<Value>): ReactElement {
  const theme = useTheme();
  const text = useText(formText);
  const { colors, type, space } = theme;
  const ink = { color: colors.text, fontSize: type.body.fontSize };
  const inBrowser = {
    minHeight: 48,
    textOverflow: 'ellipsis',
    borderWidth: 0,
    marginHorizontal: space.sm,
    backgroundColor: colors.surface,
  };

  function choose(chosen: string): void {
    const option = options.find((candidate) => String(candidate.value) === chosen);
    if (option) onChange(option.value);
  }

  return (
    <Field {...field}>
      <View style={[boxStyle(theme, Boolean(field.error)), { overflow: 'hidden' }]}>
        <Picker
          accessibilityLabel={field.label}
          prompt={field.label}
          selectedValue={String(value ?? '')}
          onValueChange={choose}
          dropdownIconColor={colors.muted}
          style={[ink, Platform.OS === 'web' && inBrowser]}
          itemStyle={[ink, { height: IOS_WHEEL_HEIGHT }]}
        >
          {!options.some((option) => option.value === value) && (
            <Picker.Item label={text.choose} value="" />
          )}
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={String(option.value)} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

export function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  ...select
}: Bound<Values, Output> & Omit<SelectProps<string | number>, 'value' | 'onChange'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Select
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...select}
    />
  );
}
