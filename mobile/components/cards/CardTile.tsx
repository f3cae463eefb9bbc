import { isSpendKnown } from '@csf/contract/cards/known';
import type { Card as SpendingCard } from '@csf/contract/cards/schemas';
import { coversMonth } from '@csf/contract/ledger/periods';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { TakeApart } from '@/components/accounts/TakeApart';
import { AsOf } from '@/components/base/AsOf';
import { Badge } from '@/components/base/Badge';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Inline, Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useInstitutionName } from '@/hooks/useInstitutionName';
import { useText } from '@/hooks/useText';
import { cardEnding, cardName } from '@/utils/card-name';
import { TargetBar } from './TargetBar';
import { cardsText } from './words';

/** The next tile shows at the edge of the narrowest phone. */
const TILE_WIDTH = 232;

interface CardTileProps {
  card: SpendingCard;
  month: string;
  /** It then gives its own date and gaps, since the month's total names no card. */
  isOneOfMany: boolean;
  isNarrow: boolean;
  onEdit: () => void;
}

export function CardTile({
  card,
  month,
  isOneOfMany,
  isNarrow,
  onEdit,
}: CardTileProps): ReactElement {
  const nameOf = useInstitutionName();
  const text = useText(cardsText);
  const format = useFormat();
  const { space } = useTheme();
  const { name, kind, spent, monthlyTarget, progress, closed, freshness } = card;
  const editLabel = monthlyTarget === null ? text.setTarget : text.editTarget;
  const issuer = nameOf(card.institutionName);
  const details = [issuer !== name && issuer, text.kinds[kind], cardEnding(card.maskedNumber)];
  const isKnown = isSpendKnown(card, month);
  const isCurrent = freshness.gaps.length === 0 && freshness.sources.includes('link');
  const isDated = isOneOfMany && !closed && !isCurrent && !coversMonth(card.covered, month);
  return (
    <Card
      gap="xs"
      style={[{ paddingVertical: space.md }, isNarrow && { width: TILE_WIDTH, flexGrow: 1 }]}
    >
      <Stack gap="none">
        <Text variant="label">{name}</Text>
        <Text variant="caption" color="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <Inline wrap justify="space-between" style={{ marginVertical: -space.xs, rowGap: 0 }}>
        <Text variant={isKnown ? 'label' : 'small'} color={isKnown ? 'text' : 'subtle'}>
          {isKnown ? format.won(spent) : text.notKnown}
        </Text>
        {!closed && (
          <Button
            variant="text"
            compact
            needsNetwork
            label={editLabel}
            aria-label={`${editLabel}, ${cardName(card)}`}
            onPress={onEdit}
          />
        )}
      </Inline>
      {closed && <Badge label={text.closed} />}
      {isKnown && monthlyTarget !== null && progress !== null && (
        <TargetBar cardName={name} spent={spent} target={monthlyTarget} progress={progress} />
      )}
      {isDated && <AsOf freshness={freshness} brief="all" daysCurrent={Infinity} />}
      {card.isJoined && <TakeApart id={card.id} words={text} />}
    </Card>
  );
}
