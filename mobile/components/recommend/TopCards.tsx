import { withCoverage } from '@csf/contract/cards/known';
import type { Recommendation } from '@csf/contract/recommend/schemas';
import { totalOf } from '@csf/contract/sums';
import type { ReactElement } from 'react';
import { AsOf } from '@/components/base/AsOf';
import { Banner } from '@/components/base/Banner';
import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { Total } from '@/components/cards/Total';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { RecommendedCard } from './RecommendedCard';
import { recommendText } from './words';

/** Only whole months count, so newer purchases matter once another has ended. */
const DAYS_CURRENT = 31;

export function TopCards(recommendation: Recommendation): ReactElement {
  const { items, months, monthlySpend, unnamedSpend, coverage, freshness } = recommendation;
  const text = useText(recommendText);
  const format = useFormat();
  return (
    <>
      <Card gap="xs">
        <Total
          label={text.average(months.map(format.monthName).join('·'))}
          won={totalOf(monthlySpend)}
        >
          <AsOf freshness={withCoverage(freshness, coverage)} daysCurrent={DAYS_CURRENT} />
        </Total>
        <Text variant="small" color="muted">
          {text.basis}
        </Text>
      </Card>
      {unnamedSpend > 0 && <Banner message={text.unnamed(format.won(unnamedSpend))} />}
      {items.map((card, index) => (
        <RecommendedCard key={card.id} card={card} rank={index + 1} />
      ))}
      <Banner tone="neutral" message={text.disclaimer} />
    </>
  );
}
