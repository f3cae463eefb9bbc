import { obstacleTo } from '@csf/contract/compare/refinance/position';
import type { Loan } from '@csf/contract/loans/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { refinanceText } from '@/components/compare/refinance-words';
import { useOpenRefinancing } from '@/hooks/compare/useOpenRefinancing';
import { useText } from '@/hooks/useText';

/** Lenders quote only credit loans, so a secured loan opens the calculator. */
export function RefinanceButton({ loan }: { loan: Loan }): ReactElement | null {
  const text = useText(refinanceText);
  const { navigate } = useNavigation();
  const open = useOpenRefinancing();
  const obstacle = obstacleTo(loan, [loan]);
  if (loan.outstanding === 0 || obstacle === 'arrears' || obstacle === 'too_small') return null;
  return (
    <Button
      variant="secondary"
      compact
      label={text.start}
      aria-label={`${text.start}, ${loan.name}`}
      onPress={() => (obstacle ? navigate('Refinance', { loanId: loan.id }) : open(loan.id))}
    />
  );
}
