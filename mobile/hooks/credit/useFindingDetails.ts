import { productName } from '@csf/contract/institutions/product-name';
import type { Notice } from '@csf/contract/notices/schemas';
import { reasonText } from '@/components/credit/reason-words';
import { scoreText } from '@/components/credit/score-words';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';

/** What a check found, in a line or two. Undefined for a notice about anything else. */
export function useFindingDetails(): (notice: Notice) => string | undefined {
  const reasons = useText(reasonText);
  const { limit } = useText(scoreText);
  const format = useFormat();
  const language = useLanguage();

  return ({ kind, moves, holding, institutionName = '', institutionNameEn }) => {
    if (moves) {
      const scores = moves.map(({ bureau, from, to }) => `${bureau} ${from} → ${to}`).join(', ');
      return [scores, ...new Set(moves.map(({ reason }) => reasons[reason]))].join('\n');
    }
    if (!holding) return undefined;
    const lender = (language === 'en' && institutionNameEn) || institutionName;
    const amount = holding.amount && format.wonSummary(holding.amount);
    return [
      productName(lender, institutionName, holding.name),
      amount && (kind === 'new_card' ? limit(amount) : amount),
      holding.since && format.shortDay(holding.since),
    ]
      .filter(Boolean)
      .join(' · ');
  };
}
