import { targetChange, type Card } from '@csf/contract/cards/schemas';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { useSaveTargetMutation } from '@/services/api/cards';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { asTyped } from '@/utils/as-typed';

interface TargetForm {
  control: Control<z.input<typeof targetChange>, unknown, z.output<typeof targetChange>>;
  isSaving: boolean;
  save: () => void;
  remove: () => void;
}

export function useTargetForm({ id, monthlyTarget }: Card, onSaved: () => void): TargetForm {
  const [saveTarget, { isLoading }] = useSaveTargetMutation();
  const toastFailure = useFailureToast();
  const form = useSchemaForm(targetChange, {
    monthlyTarget: asTyped(monthlyTarget),
  });

  async function send(body: z.output<typeof targetChange>): Promise<void> {
    await saveTarget({ params: { id }, body }).unwrap();
    onSaved();
  }

  return {
    control: form.control,
    isSaving: isLoading,
    save: form.submit(send),
    remove: () => send({ monthlyTarget: null }).catch(toastFailure),
  };
}
