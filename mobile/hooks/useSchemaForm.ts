import { formatNumber } from '@csf/contract/money/format';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { showToast } from '@/components/base/Toast';
import { formText } from '@/components/form/words';
import { toFailure, type Failure } from '@/services/http/failure';
import { useLanguage, useText } from './useText';

export type SchemaForm<Values extends FieldValues, Output> = UseFormReturn<
  Values,
  unknown,
  Output
> & {
  /**
   * Makes the handler of a submit button. `save` gets the clean values; if it throws, the server's
   * words go beside the field that they name, or else into a toast. What was typed stays.
   */
  submit: (save: (values: Output) => Promise<unknown>) => () => Promise<void>;
  isSubmitting: boolean;
  hasUnsavedText: boolean;
};

interface FormOptions<Values extends FieldValues> {
  /** The field for an error whose reply names none. */
  fieldOfError?: Partial<Record<Failure['code'], FieldPath<Values>>>;
}

/** A form that is checked by the same schema as its route. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  { fieldOfError }: NoInfer<FormOptions<Values>> = {},
): SchemaForm<Values, Output> {
  const language = useLanguage();
  const text = useText(formText);

  // Only for issues to which the schema gives no error code of its own.
  const wordIssue: z.core.$ZodErrorMap = (issue) => {
    if (issue.input === undefined || issue.input === '') return 'input_missing';
    const isTooLong = issue.code === 'too_big' && issue.origin === 'string';
    return isTooLong ? text.tooLong(formatNumber(Number(issue.maximum))) : 'invalid_input';
  };
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema, { error: wordIssue }),
    defaultValues,
  });

  function isField(name: string | undefined): name is FieldPath<Values> {
    return name !== undefined && typeof get(form.getValues(), name) === 'string';
  }

  function showFailure({ code, field, message }: Failure): void {
    const name = fieldOfError?.[code] ?? field;
    if (isField(name)) return form.setError(name, { message }, { shouldFocus: true });
    form.setError('root', { message });
    showToast(message, 'danger');
  }

  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  return {
    ...form,
    isSubmitting,
    hasUnsavedText: isDirty && !isSubmitting && !isSubmitSuccessful,
    submit: (save) => async () => {
      // The Enter key submits too, and it is not disabled with the button.
      if (isSubmitting) return;
      await form.handleSubmit(async (values) => {
        try {
          await save(values);
        } catch (error) {
          showFailure(toFailure(error, language));
        }
      })();
    },
  };
}
