import { savingOf } from '@csf/contract/compare/refinance/saving';
import type { Position } from '@csf/contract/compare/refinance/schemas';
import type { Offer } from '@csf/contract/compare/schemas';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { Badge } from '@/components/base/Badge';
import { Button } from '@/components/base/Button';
import { Card, cardStyle } from '@/components/base/Card';
import { Inline } from '@/components/base/Layout';
import { Touchable } from '@/components/base/Touchable';
import { useOfferExpired } from '@/hooks/compare/useOfferExpiry';
import { useText } from '@/hooks/useText';
import { OfferRow } from './OfferRow';
import { SavingLine } from './SavingLine';
import { compareText } from './words';

interface OfferCardProps {
  offer: Offer;
  askedAmount: number;
  /** The loan that it would replace. */
  position: Position | null;
  onOpen: () => void;
  onCompareAgain: () => void;
}

export function OfferCard({
  offer,
  askedAmount,
  position,
  onOpen,
  onCompareAgain,
}: OfferCardProps): ReactElement {
  const text = useText(compareText);
  const theme = useTheme();
  if (useOfferExpired(offer)) {
    const greyed = { backgroundColor: theme.tones.neutral.tint, paddingBottom: theme.space.xs };
    return (
      <Card gap="xs" style={greyed}>
        <OfferRow offer={offer} />
        <Inline wrap justify="space-between">
          <Inline>
            <Badge label={text.expired} />
          </Inline>
          <Button variant="text" compact label={text.compareAgain} onPress={onCompareAgain} />
        </Inline>
      </Card>
    );
  }
  return (
    <Touchable style={[cardStyle(theme), { gap: theme.space.sm }]} onPress={onOpen}>
      <OfferRow offer={offer} />
      {position && (
        <SavingLine position={position} saving={savingOf(position, offer.rate, offer.principal)} />
      )}
      {!position && offer.limit < askedAmount && <Badge label={text.belowAmount} tone="warning" />}
    </Touchable>
  );
}
