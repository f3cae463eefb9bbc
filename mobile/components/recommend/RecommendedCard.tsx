import type { RecommendedCard as Recommended } from '@csf/contract/recommend/schemas';
import { useState, type ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Divider, Inline, Stack } from '@/components/base/Layout';
import { Fact } from '@/components/base/Row';
import { Heading, Text } from '@/components/base/Text';
import { useCategoryName } from '@/components/cards/categories';
import { cardsText } from '@/components/cards/words';
import { useFormat } from '@/hooks/useFormat';
import { useInstitutionName } from '@/hooks/useInstitutionName';
import { useText } from '@/hooks/useText';
import { recommendText } from './words';

const TOP_LINES = 3;

function Working({ name, working }: Recommended): ReactElement {
  const text = useText(recommendText);
  const nameOf = useCategoryName();
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? working : working.slice(0, TOP_LINES);
  const toggleLabel = showsAll ? text.hideWorking : text.showWorking;
  return (
    <Stack gap="sm">
      {shown.map(({ category, monthlySpend, rate, benefit }) => (
        <Fact
          key={category}
          label={`${nameOf(category)} ${format.won(monthlySpend)} × ${rate}%`}
          value={format.won(benefit)}
        />
      ))}
      {working.length > TOP_LINES && (
        <Button
          variant="text"
          compact
          label={toggleLabel}
          aria-label={`${toggleLabel}, ${name}`}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Stack>
  );
}

export function RecommendedCard({ card, rank }: { card: Recommended; rank: number }): ReactElement {
  const nameOf = useInstitutionName();
  const text = useText(recommendText);
  const { kinds } = useText(cardsText);
  const format = useFormat();
  const { annualFee, monthlyCap } = card;
  return (
    <Card gap="sm">
      <Inline justify="space-between" align="flex-start">
        <Stack gap="none" grow>
          <Heading>{card.name}</Heading>
          <Text variant="small" color="muted">
            {`${nameOf(card.institutionName)} · ${kinds[card.kind]}`}
          </Text>
        </Stack>
        <Badge label={text.rank(rank)} tone={rank === 1 ? 'primary' : 'neutral'} />
      </Inline>
      <Inline wrap justify="space-between" align="baseline">
        <Text variant="small" color="muted">
          {text.benefit}
        </Text>
        <Text variant="title" color="primary">
          {format.won(card.monthlyBenefit)}
        </Text>
      </Inline>
      <Fact label={text.annualFee} value={annualFee === 0 ? text.noFee : format.won(annualFee)} />
      <Fact label={text.cap} value={monthlyCap === null ? text.noCap : format.won(monthlyCap)} />
      {card.capped && (
        <Text variant="caption" color="subtle">
          {text.capped}
        </Text>
      )}
      <Divider />
      <Working {...card} />
    </Card>
  );
}
