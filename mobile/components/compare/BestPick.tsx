import type { OfferPick } from '@csf/contract/compare/best-pick';
import type { Offer } from '@csf/contract/compare/schemas';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { Banner } from '@/components/base/Banner';
import { cardStyle } from '@/components/base/Card';
import { Heading } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { OfferRow } from './OfferRow';
import { compareText } from './words';

interface BestPickProps extends OfferPick<Offer> {
  askedAmount: number;
  onOpen: (offerId: string) => void;
}

export function BestPick({
  offer,
  wholeCount,
  middleRate,
  askedAmount,
  onOpen,
}: BestPickProps): ReactElement {
  const text = useText(compareText);
  const format = useFormat();
  const theme = useTheme();
  const ring = { gap: theme.space.md, boxShadow: `0 0 0 2px ${theme.tones.primary.fill}` };
  const why = text.whyBest(format.wonSummary(askedAmount), wholeCount);
  const message = middleRate === null ? why : `${why} ${text.middleRate(format.rate(middleRate))}`;
  return (
    <>
      <Heading>{text.best}</Heading>
      <Touchable style={[cardStyle(theme), ring]} onPress={() => onOpen(offer.id)}>
        <OfferRow offer={offer} />
        <Banner icon="star" message={message} />
      </Touchable>
    </>
  );
}
