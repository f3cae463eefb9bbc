import type { Holding } from '@csf/contract/credit/holding';
import { productName } from '@csf/contract/institutions/product-name';
import type { Notice } from '@csf/contract/notices/schemas';
import { reasonText } from '@/components/credit/reason-words';
import { scoreText } from '@/components/credit/score-words';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';

/** A loan's principal or a card's limit, and the day that it began. */
export function useHoldingTerms(): (
  holding: Pick<Holding, 'type' | 'amount' | 'since'>,
) => string[] {
  const { limit } = useText(scoreText);
  const format = useFormat();
  return ({ type, amount, since }) => {
    const won = amount ? format.wonSummary(amount) : '';
    return [won && type === 'card' ? limit(won) : won, since ? format.day(since) : ''].filter(
      Boolean,
    );
  };
}

/** What a check found, in a line or two. Undefined for a notice about anything else. */
export function useFindingDetails(): (notice: Notice) => string | undefined {
  const reasons = useText(reasonText);
  const termsOf = useHoldingTerms();
  const language = useLanguage();

  return ({ kind, moves, holding, institutionName = '', institutionNameEn }) => {
    if (moves) {
      const scores = moves.map(({ bureau, from, to }) => `${bureau} ${from} → ${to}`).join(', ');
      return [scores, ...new Set(moves.map(({ reason }) => reasons[reason]))].join('\n');
    }
    if (!holding) return undefined;
    const lender = (language === 'en' && institutionNameEn) || institutionName;
    const terms = termsOf({ ...holding, type: kind === 'new_card' ? 'card' : 'loan' });
    return [productName(lender, institutionName, holding.name), ...terms].join(' · ');
  };
}
