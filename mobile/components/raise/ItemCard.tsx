import { ITEM_NAMES } from '@csf/contract/raise/items';
import { OUTCOME_WORDS } from '@csf/contract/raise/outcome-words';
import type { ItemStanding } from '@csf/contract/raise/schemas';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { MenuCard } from '@/components/base/MenuCard';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import type { Tone } from '@/theme';
import { itemText } from './choose-words';
import { ITEM_ICONS } from './item-look';
import { raiseText } from './words';

function useStandingWords(standing: ItemStanding): { label: string; tone: Tone; note?: string } {
  const text = useText(itemText);
  const shared = useText(raiseText);
  const language = useLanguage();
  const format = useFormat();
  const { state, lastOutcome, countedUntil, retryOn, bonusPoints } = standing;
  const outcome = lastOutcome && OUTCOME_WORDS[lastOutcome][language];
  const note = retryOn ? text.againFrom(format.day(retryOn)) : outcome?.action;

  if (state === 'never_sent') return { label: text.neverSent, tone: 'neutral' };
  if (state === 'in_progress') return { label: text.inProgress, tone: 'primary' };
  if (state === 'ready') return { label: text.ready, tone: 'primary' };
  if (!countedUntil) return { label: outcome?.label ?? '', tone: 'neutral', note };
  const label = `${shared.plus(bonusPoints)} · ${shared.countedUntil(format.day(countedUntil))}`;
  return state === 'renewable'
    ? { label, tone: 'warning', note: text.renewNow }
    : { label, tone: 'success', note };
}

interface ItemCardProps {
  standing: ItemStanding;
  checked: boolean;
  disabled: boolean;
  onToggle: () => void;
}

export function ItemCard({ standing, checked, disabled, onToggle }: ItemCardProps): ReactElement {
  const text = useText(itemText);
  const language = useLanguage();
  const { label, tone, note } = useStandingWords(standing);
  return (
    <MenuCard
      icon={ITEM_ICONS[standing.item]}
      title={ITEM_NAMES[standing.item][language]}
      description={text.qualifies[standing.item]}
      checked={checked}
      disabled={disabled}
      onPress={onToggle}
    >
      <Badge label={label} tone={tone} />
      {note !== undefined && (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      )}
    </MenuCard>
  );
}
