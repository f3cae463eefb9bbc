import type { ListedCard } from '@csf/contract/cards/held-card';
import { cardInput, type CardInput } from '@csf/contract/cards/input';
import type { z } from 'zod';
import { cardFormText } from '@/components/cards/form-words';
import { type FormEntry, useEntry } from '@/hooks/useEntry';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import {
  useAddCardMutation,
  useChangeCardMutation,
  useDeleteCardMutation,
} from '@/services/api/cards';
import { asTyped } from '@/utils/as-typed';

type CardEntry = FormEntry<z.input<typeof cardInput>, CardInput>;

export function useCardForm(card: ListedCard | undefined): CardEntry {
  const text = useText(cardFormText);
  const form = useSchemaForm(cardInput, {
    name: card?.name ?? '',
    institutionId: card?.institutionId ?? '',
    limit: asTyped(card?.limit || null),
    used: asTyped(card?.used),
  });
  return useEntry(form, card?.id, {
    add: useAddCardMutation(),
    change: useChangeCardMutation(),
    remove: useDeleteCardMutation(),
    wordSaved: () => text.saved,
  });
}
