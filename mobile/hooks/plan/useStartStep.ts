import type { Step } from '@csf/contract/plan/schemas';
import { useNavigation } from '@react-navigation/native';
import { useOpenRefinancing } from '@/hooks/compare/useOpenRefinancing';

type Startable = Omit<Step, 'working'>;

/** Opens the screen on which a step is taken, with everything filled in. */
export function useStartStep(): (step: Startable) => void {
  const { navigate } = useNavigation();
  const openRefinancing = useOpenRefinancing();
  return ({ opens, loanId, card, amount, items }) => {
    const ways: Record<Step['opens'], () => void> = {
      loans: () => navigate('Loans'),
      late: () => navigate('Late', { id: loanId ?? '' }),
      refinance: () => openRefinancing(loanId ?? ''),
      card_target: () => navigate('Spending', { card: card?.id, target: String(card?.target) }),
      card_what_if: () => navigate('WhatIf', { cardUse: String(amount) }),
      raise: () => navigate('Raise', { items: items.join(',') }),
      not_me: () => navigate('NotMe'),
      rate_cut: () => navigate('RateCut', { loanId: loanId ?? undefined }),
    };
    ways[opens]();
  };
}
