import { readDay } from '@csf/contract/input/day';
import { readAmount } from '@csf/contract/input/read-amount';
import { messageLength } from '@csf/contract/inquiries/message';
import { formatNumber } from '@csf/contract/money/format';
import { use, useState, type ReactElement } from 'react';
import { useController, useWatch, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { IconButton } from '@/components/base/Button';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import type { Bound } from './Field';
import { Input, type InputProps } from './Input';
import { SubmitOnEnter } from './SubmitOnEnter';
import { formText } from './words';

type TextFieldProps<Values extends FieldValues, Output> = Bound<Values, Output> & InputProps;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: TextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const submit = use(SubmitOnEnter);
  return (
    <Input
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={Platform.OS === 'web' ? () => submit?.() : undefined}
      error={fieldState.error?.message}
      {...input}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...field
}: TextFieldProps<Values, Output> & { isNew?: boolean }): ReactElement {
  const text = useText(formText);
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off' : 'eye'}
          tone="neutral"
          label={isShown ? text.hidePassword : text.showPassword}
          onPress={() => setShown(!isShown)}
        />
      }
      {...field}
    />
  );
}

/** Counts towards `limit` without cutting the text short; the schema refuses what is over. */
export function MultilineField<Values extends FieldValues, Output>({
  limit,
  ...field
}: TextFieldProps<Values, Output> & { limit: number }): ReactElement {
  const typed = String(useWatch({ control: field.control, name: field.name }) ?? '');
  const note = `${formatNumber(messageLength(typed))} / ${formatNumber(limit)}`;
  return <TextField multiline autoCapitalize="sentences" autoCorrect note={note} {...field} />;
}

/** Holds the text as typed (`3천만`, `30,000,000`) and says back the amount that it reads. */
export function AmountField<Values extends FieldValues, Output>({
  hint,
  ...field
}: TextFieldProps<Values, Output>): ReactElement {
  const format = useFormat();
  const reading = readAmount(String(useWatch({ control: field.control, name: field.name }) ?? ''));
  return <TextField hint={reading.ok ? format.wonSummary(reading.value) : hint} {...field} />;
}

/** Holds the text as typed (`20250310`, `25.3.10`) and says back the day that it reads. */
export function DayField<Values extends FieldValues, Output>(
  field: TextFieldProps<Values, Output>,
): ReactElement {
  const text = useText(formText);
  const format = useFormat();
  const reading = readDay(String(useWatch({ control: field.control, name: field.name }) ?? ''));
  const hint = reading.ok ? format.day(reading.value) : text.dayHint;
  return <TextField inputMode="numeric" hint={hint} {...field} />;
}
