import type { ValuationRequest } from '@csf/contract/valuations/schemas';
import { Keyboard } from 'react-native';
import { showToast } from '@/components/base/Toast';
import { valuationText } from '@/components/valuations/words';
import { useCreateValuationMutation } from '@/services/api/valuations';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';

interface Valuing {
  /** Announces the estimate, which then heads the saved list. It throws the call's failure. */
  value: (body: ValuationRequest) => Promise<void>;
  isValuing: boolean;
}

export function useValuation(): Valuing {
  const text = useText(valuationText);
  const format = useFormat();
  const [createValuation, { isLoading }] = useCreateValuationMutation();
  return {
    isValuing: isLoading,
    async value(body) {
      const { estimate } = await createValuation({ body }).unwrap();
      Keyboard.dismiss();
      showToast(text.valued(format.wonSummary(estimate)));
    },
  };
}
