import type { ComparisonSummary, Offer } from '@csf/contract/compare/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { Badge } from '@/components/base/Badge';
import { cardStyle } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { Divider, Inline, Stack } from '@/components/base/Layout';
import { Heading, Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { useOfferExpired, useOpenOffers } from '@/hooks/compare/useOfferExpiry';
import { useText } from '@/hooks/useText';
import { RequestLines } from './ComparisonOverview';
import { OfferRow } from './OfferRow';
import { compareText } from './words';

function SavedOffer({ offer }: { offer: Offer }): ReactElement {
  const text = useText(compareText);
  const isExpired = useOfferExpired(offer);
  return (
    <Stack gap="sm">
      <Divider />
      <OfferRow offer={offer} />
      {isExpired && <Badge label={text.expired} />}
    </Stack>
  );
}

function BestOffers({ offers, count }: { offers: Offer[]; count?: number }): ReactElement[] {
  const open = useOpenOffers(offers);
  const shown = (open.length > 0 ? open : offers).slice(0, count);
  return shown.map((offer) => <SavedOffer key={offer.id} offer={offer} />);
}

/** The newest shows its best offers, and each older one only its best. */
export function SavedComparisons({ items }: { items: ComparisonSummary[] }): ReactElement | null {
  const text = useText(compareText);
  const theme = useTheme();
  const navigation = useNavigation();
  if (items.length === 0) return null;
  return (
    <Stack>
      <Heading>{text.saved}</Heading>
      {items.map((comparison, index) => (
        <Touchable
          key={comparison.id}
          style={[cardStyle(theme), { gap: theme.space.md }]}
          onPress={() => navigation.navigate('Comparison', { id: comparison.id })}
        >
          <Inline justify="space-between">
            <RequestLines comparison={comparison} />
            <Icon name="chevron-forward" size={18} tone="neutral" />
          </Inline>
          <BestOffers offers={comparison.bestOffers} count={index === 0 ? undefined : 1} />
          {comparison.bestOffers.length === 0 && (
            <Text variant="small" color="muted">
              {text.noOffers}
            </Text>
          )}
        </Touchable>
      ))}
    </Stack>
  );
}
