import { scoreInput, type ScoreInput } from '@csf/contract/credit/input';
import type { OwnScore } from '@csf/contract/credit/schemas';
import { seoulDay } from '@csf/contract/time/seoul';
import type { z } from 'zod';
import { showToast } from '@/components/base/Toast';
import { ownScoreText } from '@/components/credit/own-score-words';
import type { Entry } from '@/components/form/EntryPage';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import {
  useAddScoreMutation,
  useChangeScoreMutation,
  useDeleteScoreMutation,
} from '@/services/api/credit';
import { serverNow } from '@/services/clock';

interface ScoreForm extends Entry {
  form: SchemaForm<z.input<typeof scoreInput>, ScoreInput>;
}

export function useScoreForm(recorded: OwnScore | undefined): ScoreForm {
  const text = useText(ownScoreText);
  const toastFailure = useFailureToast();
  const form = useSchemaForm(scoreInput, {
    bureau: recorded?.bureau ?? 'KCB',
    score: String(recorded?.score ?? ''),
    date: recorded?.date ?? seoulDay(new Date(serverNow())),
  });
  const [add, adding] = useAddScoreMutation();
  const [change, changing] = useChangeScoreMutation();
  const [remove, removing] = useDeleteScoreMutation();
  const params = recorded && { id: recorded.id };

  const save = form.submit(async (body) => {
    await (params ? change({ params, body }) : add({ body })).unwrap();
    showToast(text.saved);
  });
  return {
    form,
    save: !recorded || recorded.source === 'typed' ? save : undefined,
    remove: () => params && void remove({ params }).unwrap().catch(toastFailure),
    isBusy: form.isSubmitting || removing.isLoading,
    isDirty: form.formState.isDirty,
    isDone: adding.isSuccess || changing.isSuccess || removing.isSuccess,
  };
}
