import type { ListedCard } from '@csf/contract/cards/held-card';
import { isDisputable } from '@csf/contract/credit/disputes';
import type { Loan } from '@csf/contract/loans/schemas';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useCreditQuery, useDisputeMutation, useDropDisputeMutation } from '@/services/api/credit';

export interface Disputes {
  /** The loans and cards that a bureau lists in the member's name. */
  listed: (Loan | ListedCard)[];
  isSaving: boolean;
  setDisputed: (id: string, isDisputed: boolean) => void;
  markReported: (onSaved: () => void) => void;
}

export function useDisputes(): Disputes {
  const toastFailure = useFailureToast();
  const { loans = [], cards = [] } = useCreditQuery().currentData ?? {};
  const [save, saving] = useDisputeMutation();
  const [drop, dropping] = useDropDisputeMutation();
  const listed = [...loans, ...cards].filter(isDisputable);
  return {
    listed,
    isSaving: saving.isLoading || dropping.isLoading,
    setDisputed(id, isDisputed) {
      const params = { id };
      const request = isDisputed ? save({ params, body: { state: 'open' } }) : drop({ params });
      request.unwrap().catch(toastFailure);
    },
    markReported(onSaved) {
      const requests = listed
        .filter(({ dispute }) => dispute === 'open')
        .map(({ id }) => save({ params: { id }, body: { state: 'reported' } }).unwrap());
      Promise.all(requests).then(onSaved, toastFailure);
    },
  };
}
