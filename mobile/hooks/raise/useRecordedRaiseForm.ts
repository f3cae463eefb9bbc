import {
  recordedRaiseInput,
  type RecordedRaise,
  type RecordedRaiseForm,
  type RecordedRaiseInput,
} from '@csf/contract/raise/recorded-schemas';
import { recordFormText } from '@/components/raise/direct-words';
import { type FormEntry, useEntry } from '@/hooks/useEntry';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import {
  useCorrectRaiseMutation,
  useDeleteRaiseMutation,
  useRecordRaiseMutation,
} from '@/services/api/raise';
import { serverToday } from '@/services/clock';

export interface RecordedRaiseStart {
  /** The one to correct. */
  edited?: RecordedRaise;
  /** The one that was submitted again, whose bureau and records a new one starts with. */
  renewed?: RecordedRaise;
}

export function useRecordedRaiseForm({
  edited,
  renewed,
}: RecordedRaiseStart): FormEntry<RecordedRaiseForm, RecordedRaiseInput> {
  const text = useText(recordFormText);
  const form = useSchemaForm(recordedRaiseInput, {
    bureau: (edited ?? renewed)?.bureau ?? 'NICE',
    items: edited?.items ?? renewed?.bonus?.items ?? [],
    date: edited?.date ?? serverToday(),
    points: String(edited?.points ?? ''),
    score: String(edited?.score ?? ''),
  });
  return useEntry(form, edited?.id, {
    add: useRecordRaiseMutation(),
    change: useCorrectRaiseMutation(),
    remove: useDeleteRaiseMutation(),
    wordSaved: () => text.saved,
  });
}
