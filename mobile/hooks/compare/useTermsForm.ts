import {
  type OwnTermsInput,
  ownTermsInput,
  type Refinancing,
} from '@csf/contract/compare/refinance/schemas';
import type { z } from 'zod';
import { type SchemaForm, useSchemaForm } from '@/hooks/useSchemaForm';
import { useKeepTermsMutation } from '@/services/api/compare';

type Values = z.input<typeof ownTermsInput>;

/** Saves only the named fields, and leaves the loan's other terms as they are. */
export function useTermsForm(
  { loan, ownTerms }: Refinancing,
  fields: (keyof Values)[],
  onSaved?: () => void,
): { form: SchemaForm<Values, OwnTermsInput>; save: () => void } {
  const [keepTerms] = useKeepTermsMutation();
  const form = useSchemaForm(
    ownTermsInput,
    Object.fromEntries(fields.map((field) => [field, String(ownTerms[field] ?? '')])),
  );
  const save = form.submit(async (body) => {
    await keepTerms({ params: { id: loan.id }, body }).unwrap();
    onSaved?.();
  });
  return { form, save };
}
