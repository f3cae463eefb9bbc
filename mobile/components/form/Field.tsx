import { isErrorCode, wordError } from '@csf/contract/errors';
import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import type { ViewStyle } from 'react-native';
import { Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { useLanguage } from '@/hooks/useText';
import type { Theme } from '@/theme';

/** Ties a field to a value of a `useSchemaForm`. */
export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export interface FieldProps {
  label: string;
  hint?: string;
  /** An error code of the contract's, or words that are ready to show. */
  error?: string;
  /** At the right, under the box, such as a counter. */
  note?: string;
}

export function boxStyle(theme: Theme, hasError: boolean, isFocused = false): ViewStyle {
  const { colors, tones, radius } = theme;
  const calm = isFocused ? tones.primary.fill : tones.neutral.fill;
  const borderColor = hasError ? tones.danger.fill : calm;
  return {
    minHeight: 50,
    borderWidth: 1,
    borderColor,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    boxShadow: isFocused ? `0 0 0 1px ${borderColor}` : undefined,
  };
}

function FieldError({ error }: { error: string }): ReactElement {
  const language = useLanguage();
  return (
    <Text role="alert" variant="small" color="danger">
      {isErrorCode(error) ? wordError(error, language) : error}
    </Text>
  );
}

/** A label, a control, and below it the error or the hint. */
export function Field({
  label,
  hint,
  error,
  note,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="small" weight="600" color="muted">
        {label}
      </Text>
      {children}
      {note !== undefined && (
        <Text variant="caption" color="subtle" align="right">
          {note}
        </Text>
      )}
      {error !== undefined && <FieldError error={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="small" color="subtle">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
