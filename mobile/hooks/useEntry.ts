import type { FieldValues } from 'react-hook-form';
import { showToast } from '@/components/base/Toast';
import type { Entry } from '@/components/form/EntryPage';
import { useFailureToast } from './useFailureToast';
import type { SchemaForm } from './useSchemaForm';

/** As a mutation's hook returns it. */
type Mutation<Request, Reply> = readonly [
  (request: Request) => { unwrap: () => Promise<Reply> },
  { isLoading: boolean; isSuccess: boolean },
];

interface EntryCalls<Body, Saved> {
  add: Mutation<{ body: Body }, Saved>;
  change: Mutation<{ params: { id: string }; body: Body }, Saved>;
  remove: Mutation<{ params: { id: string } }, unknown>;
  wordSaved: (saved: Saved) => string;
}

export interface FormEntry<Values extends FieldValues, Body> extends Required<Entry> {
  form: SchemaForm<Values, Body>;
  isDeleted: boolean;
}

/** Adds what a form holds or, given an id, changes or deletes that entry. */
export function useEntry<Values extends FieldValues, Body, Saved>(
  form: SchemaForm<Values, Body>,
  id: string | undefined,
  calls: EntryCalls<NoInfer<Body>, Saved>,
): FormEntry<Values, Body> {
  const toastFailure = useFailureToast();
  const [add, adding] = calls.add;
  const [change, changing] = calls.change;
  const [remove, removing] = calls.remove;
  return {
    form,
    save: form.submit(async (body) => {
      const saved = await (id ? change({ params: { id }, body }) : add({ body })).unwrap();
      showToast(calls.wordSaved(saved));
    }),
    remove: () => id && void remove({ params: { id } }).unwrap().catch(toastFailure),
    isBusy: form.isSubmitting || removing.isLoading,
    isDirty: form.formState.isDirty,
    isDone: adding.isSuccess || changing.isSuccess || removing.isSuccess,
    isDeleted: removing.isSuccess,
  };
}
