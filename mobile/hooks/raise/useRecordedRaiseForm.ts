import {
  recordedRaiseInput,
  type RecordedRaise,
  type RecordedRaiseForm,
  type RecordedRaiseInput,
} from '@csf/contract/raise/recorded-schemas';
import { seoulDay } from '@csf/contract/time/seoul';
import { showToast } from '@/components/base/Toast';
import { recordFormText } from '@/components/raise/direct-words';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import {
  useCorrectRaiseMutation,
  useDeleteRaiseMutation,
  useRecordRaiseMutation,
} from '@/services/api/raise';
import { serverNow } from '@/services/clock';

export interface RecordedRaiseStart {
  /** The one to correct. */
  edited?: RecordedRaise;
  /** The one that was submitted again, whose bureau and records a new one starts with. */
  renewed?: RecordedRaise;
}

interface RecordedRaiseControls {
  form: SchemaForm<RecordedRaiseForm, RecordedRaiseInput>;
  save: () => Promise<void>;
  remove: (id: string) => void;
  isRemoving: boolean;
  isDone: boolean;
}

export function useRecordedRaiseForm({
  edited,
  renewed,
}: RecordedRaiseStart): RecordedRaiseControls {
  const text = useText(recordFormText);
  const toastFailure = useFailureToast();
  const [record, recording] = useRecordRaiseMutation();
  const [correct, correcting] = useCorrectRaiseMutation();
  const [remove, removing] = useDeleteRaiseMutation();
  const form = useSchemaForm(recordedRaiseInput, {
    bureau: (edited ?? renewed)?.bureau ?? 'NICE',
    items: edited?.items ?? renewed?.bonus?.items ?? [],
    date: edited?.date ?? seoulDay(new Date(serverNow())),
    points: String(edited?.points ?? ''),
    score: String(edited?.score ?? ''),
  });
  return {
    form,
    save: form.submit(async (body) => {
      await (edited ? correct({ params: { id: edited.id }, body }) : record({ body })).unwrap();
      showToast(text.saved);
    }),
    remove: (id) => void remove({ params: { id } }).unwrap().catch(toastFailure),
    isRemoving: removing.isLoading,
    isDone: recording.isSuccess || correcting.isSuccess || removing.isSuccess,
  };
}
