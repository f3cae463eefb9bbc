import type { Position } from '@csf/contract/compare/refinance/schemas';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { Badge } from '@/components/base/Badge';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import type { ShownOffers } from '@/hooks/compare/useShownOffers';
import { useText } from '@/hooks/useText';
import { OfferRow } from './OfferRow';
import { refinanceText } from './refinance-words';
import { SavingLine } from './SavingLine';

interface BestSavingProps {
  position: Position;
  offers: ShownOffers;
  onOpen: (offerId: string) => void;
}

export function BestSaving({
  position,
  offers: { best, savesAny },
  onOpen,
}: BestSavingProps): ReactElement | null {
  const text = useText(refinanceText);
  const ring = { boxShadow: `0 0 0 2px ${useTheme().tones.primary.fill}` };
  if (!savesAny) return <Banner title={text.noneCheaper} message={text.noneCheaperHelp} />;
  if (!best) return null;
  return (
    <Card style={ring}>
      <Badge tone="primary" icon="star" label={text.best} />
      <OfferRow offer={best.offer} />
      <SavingLine position={position} saving={best.saving} />
      <Button label={text.seeBest} onPress={() => onOpen(best.offer.id)} />
    </Card>
  );
}
