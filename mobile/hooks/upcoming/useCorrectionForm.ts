import { formatNumber } from '@csf/contract/money/format';
import { type Correction, correctionInput } from '@csf/contract/upcoming/input';
import type { ItemLabel, UpcomingItem } from '@csf/contract/upcoming/schemas';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useCorrectItemMutation } from '@/services/api/upcoming';

/** An item of the list, or a card whose due date is not known. */
export type Correctable = ItemLabel & Partial<UpcomingItem>;

interface CorrectionForm {
  control: Control<z.input<typeof correctionInput>, unknown, Correction>;
  isSaving: boolean;
  save: () => void;
  dismiss: () => void;
}

export function useCorrectionForm(item: Correctable, onSaved: () => void): CorrectionForm {
  const [correct, { isLoading }] = useCorrectItemMutation();
  const toastFailure = useFailureToast();
  const form = useSchemaForm(correctionInput, {
    amount: item.kind === 'recurring' && item.amount ? formatNumber(item.amount) : '',
    dayOfMonth: String(item.dayOfMonth ?? ''),
    accountId: item.accountId ?? '',
  });

  async function send(body: Correction): Promise<void> {
    await correct({ params: { id: item.id }, body }).unwrap();
    onSaved();
  }

  // What the member left alone goes on following the history.
  const sendChanges = ({ amount, dayOfMonth, accountId }: Correction): Promise<void> =>
    send({
      ...(item.kind === 'recurring' && amount !== item.amount && { amount }),
      ...(dayOfMonth !== (item.dayOfMonth ?? null) && { dayOfMonth }),
      ...(accountId !== (item.accountId ?? null) && { accountId }),
    });
  return {
    control: form.control,
    isSaving: isLoading,
    save: form.submit(sendChanges),
    dismiss: () => send({ isDismissed: true }).catch(toastFailure),
  };
}
