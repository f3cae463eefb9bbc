import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Inline } from '@/components/base/Layout';
import { boxStyle, Field, type FieldProps } from './Field';

export interface InputProps extends FieldProps, TextInputProps {
  /** Inside the box, at its right. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A labelled text box outside any form, as for a search. It never rewrites text: that breaks Hangul. */
export function Input({
  label,
  hint,
  error,
  note,
  trailing,
  onBlur,
  ...input
}: InputProps): ReactElement {
  const theme = useTheme();
  const [isFocused, setFocused] = useState(false);
  const lines = input.multiline ? (input.numberOfLines ?? 6) : 1;
  return (
    <Field label={label} hint={hint} error={error} note={note}>
      <Inline gap="none" style={boxStyle(theme, Boolean(error), isFocused)}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoCapitalize="none"
          autoCorrect={false}
          placeholderTextColor={theme.colors.subtle}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: lines * theme.type.body.lineHeight + 2 * theme.space.md,
            padding: theme.space.md,
            fontSize: theme.type.body.fontSize,
            color: theme.colors.text,
            textAlignVertical: input.multiline ? 'top' : 'center',
            // The box around it shows the focus.
            outlineStyle: 'solid',
            outlineWidth: 0,
          }}
          {...input}
        />
        {trailing}
      </Inline>
    </Field>
  );
}
