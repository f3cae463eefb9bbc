import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SegmentedControl, type Option } from '@/components/base/SegmentedControl';
import { Field, type Bound } from './Field';

interface SegmentedFieldProps {
  label: string;
  hint?: string;
  options: readonly Option<string | number>[];
}

/** One of a few values, all in view. */
export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...words
}: Bound<Values, Output> & SegmentedFieldProps): ReactElement {
  const { field } = useController({ control, name });
  return (
    <Field {...words}>
      <SegmentedControl<string | number>
        label={words.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
