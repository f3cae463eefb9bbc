import { totalOf } from '@csf/contract/cards/spending';
import type { Recommendation } from '@csf/contract/recommend/schemas';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { CoverageNotice } from '@/components/cards/CoverageNotice';
import { Total } from '@/components/cards/Total';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { RecommendedCard } from './RecommendedCard';
import { recommendText } from './words';

export function TopCards(recommendation: Recommendation): ReactElement {
  const { items, months, monthlySpend, unnamedSpend, coverage } = recommendation;
  const text = useText(recommendText);
  const format = useFormat();
  return (
    <>
      <Card gap="xs">
        <Total
          label={text.average(months.map(format.monthName).join('·'))}
          won={totalOf(monthlySpend)}
        />
        <Text variant="small" color="muted">
          {text.basis}
        </Text>
      </Card>
      <CoverageNotice coverage={coverage} />
      {unnamedSpend > 0 && <Banner message={text.unnamed(format.won(unnamedSpend))} />}
      {items.map((card, index) => (
        <RecommendedCard key={card.id} card={card} rank={index + 1} />
      ))}
      <Banner tone="neutral" message={text.disclaimer} />
    </>
  );
}
