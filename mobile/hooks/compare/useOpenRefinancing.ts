import { useNavigation } from '@react-navigation/native';
import { useOffering } from '@/hooks/useOffering';

/** Opens Compare filled in for a loan or, with no lenders, the calculator. */
export function useOpenRefinancing(): (loanId: string) => void {
  const { navigate } = useNavigation();
  const { canOpen } = useOffering();
  return (loanId) =>
    canOpen('Compare') ? navigate('Compare', { loanId }) : navigate('Refinance', { loanId });
}
