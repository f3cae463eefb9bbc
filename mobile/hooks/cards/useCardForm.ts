import type { ListedCard } from '@csf/contract/cards/held-card';
import { cardInput, type CardInput } from '@csf/contract/cards/input';
import { formatNumber } from '@csf/contract/money/format';
import type { z } from 'zod';
import { showToast } from '@/components/base/Toast';
import { cardFormText } from '@/components/cards/form-words';
import type { Entry } from '@/components/form/EntryPage';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import {
  useAddCardMutation,
  useChangeCardMutation,
  useDeleteCardMutation,
} from '@/services/api/cards';

interface CardEntry extends Entry {
  form: SchemaForm<z.input<typeof cardInput>, CardInput>;
}

export function useCardForm(card: ListedCard | undefined): CardEntry {
  const text = useText(cardFormText);
  const toastFailure = useFailureToast();
  const form = useSchemaForm(cardInput, {
    name: card?.name ?? '',
    institutionId: card?.institutionId ?? '',
    limit: card?.limit ? formatNumber(card.limit) : '',
    used: typeof card?.used === 'number' ? formatNumber(card.used) : '',
  });
  const [add, adding] = useAddCardMutation();
  const [change, changing] = useChangeCardMutation();
  const [remove, removing] = useDeleteCardMutation();
  const params = card && { id: card.id };
  return {
    form,
    save: form.submit(async (body) => {
      await (params ? change({ params, body }) : add({ body })).unwrap();
      showToast(text.saved);
    }),
    remove: () => params && void remove({ params }).unwrap().catch(toastFailure),
    isBusy: form.isSubmitting || removing.isLoading,
    isDirty: form.formState.isDirty,
    isDone: adding.isSuccess || changing.isSuccess || removing.isSuccess,
  };
}
