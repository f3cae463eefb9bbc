import type { Comparison, ComparisonSummary } from '@csf/contract/compare/schemas';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Divider, Stack } from '@/components/base/Layout';
import { Fact } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useOpenOffers } from '@/hooks/compare/useOfferExpiry';
import { useText } from '@/hooks/useText';
import { compareText } from './words';

/** What was asked for, and when. */
export function RequestLines({
  comparison,
}: {
  comparison: Comparison | ComparisonSummary;
}): ReactElement {
  const text = useText(compareText);
  const format = useFormat();
  const { amount, termMonths, purpose, createdAt } = comparison;
  return (
    <Stack gap="none" style={{ flexShrink: 1 }}>
      <Text variant="label">
        {[format.wonSummary(amount), text.years(termMonths), text.purposes[purpose]].join(' · ')}
      </Text>
      <Text variant="small" color="subtle">
        {text.comparedAt(format.dateTime(createdAt))}
      </Text>
    </Stack>
  );
}

export function ComparisonOverview({ comparison }: { comparison: Comparison }): ReactElement {
  const text = useText(compareText);
  const format = useFormat();
  const openOffers = useOpenOffers(comparison.offers);
  const [best] = openOffers;
  const highestLimit = Math.max(...openOffers.map((offer) => offer.limit));
  return (
    <Card>
      <RequestLines comparison={comparison} />
      <Divider />
      {best ? (
        <>
          <Fact label={text.lowestRate} value={format.rate(best.rate)} />
          <Fact label={text.highestLimit} value={format.wonSummary(highestLimit)} />
        </>
      ) : (
        <Text variant="heading">
          {comparison.offers.length > 0 ? text.allExpiredTitle : text.allDeclinedTitle}
        </Text>
      )}
      <Stack gap="none">
        <Text variant="small" color="muted">
          {text.counts(comparison.lenders)}
        </Text>
        <Text variant="small" color="success">
          {text.soft}
        </Text>
      </Stack>
    </Card>
  );
}
