import { bestPick } from '@csf/contract/compare/best-pick';
import type { Position } from '@csf/contract/compare/refinance/schemas';
import type { Comparison, Offer } from '@csf/contract/compare/schemas';
import type { ReactElement, ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { Badge } from '@/components/base/Badge';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { useOpenOffers } from '@/hooks/compare/useOfferExpiry';
import type { ShownOffers } from '@/hooks/compare/useShownOffers';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { OfferRow } from './OfferRow';
import { refinanceText } from './refinance-words';
import { SavingLine } from './SavingLine';
import { compareText } from './words';

interface PickCardProps {
  label: string;
  offer: Offer;
  onOpen: (offerId: string) => void;
  /** Why it is the best. */
  children: ReactNode;
}

function PickCard({ label, offer, onOpen, children }: PickCardProps): ReactElement {
  const text = useText(refinanceText);
  const ring = { boxShadow: `0 0 0 2px ${useTheme().tones.primary.fill}` };
  return (
    <Card style={ring}>
      <Badge tone="primary" icon="star" label={label} />
      <OfferRow offer={offer} />
      {children}
      <Button label={text.seeBest} onPress={() => onOpen(offer.id)} />
    </Card>
  );
}

interface BestPickProps extends Pick<PickCardProps, 'onOpen'> {
  comparison: Comparison;
}

export function BestPick({
  comparison: { offers, amount },
  onOpen,
}: BestPickProps): ReactElement | null {
  const text = useText(compareText);
  const format = useFormat();
  const pick = bestPick(useOpenOffers(offers), amount);
  if (!pick) return null;
  const { offer, wholeCount, middleRate } = pick;
  const why = [
    text.whyBest(format.wonSummary(amount), wholeCount),
    middleRate !== null && text.middleRate(format.rate(middleRate)),
  ];
  return (
    <PickCard label={text.best} offer={offer} onOpen={onOpen}>
      <Text variant="small" color="primary">
        {why.filter(Boolean).join(' ')}
      </Text>
    </PickCard>
  );
}

interface BestSavingProps extends Pick<PickCardProps, 'onOpen'> {
  position: Position;
  offers: ShownOffers;
}

/** The pick for a member who would replace a loan. */
export function BestSaving({
  position,
  offers: { best, savesAny },
  onOpen,
}: BestSavingProps): ReactElement | null {
  const text = useText(refinanceText);
  if (!savesAny) return <Banner title={text.noneCheaper} message={text.noneCheaperHelp} />;
  if (!best) return null;
  return (
    <PickCard label={text.best} offer={best.offer} onOpen={onOpen}>
      <SavingLine position={position} saving={best.saving} />
    </PickCard>
  );
}
