import { ITEM_NAMES, type RaiseItem } from '@csf/contract/raise/items';
import { OUTCOME_WORDS } from '@csf/contract/raise/outcome-words';
import type { BureauStanding, ItemStanding } from '@csf/contract/raise/schemas';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { MenuCard } from '@/components/base/MenuCard';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import type { Tone } from '@/theme';
import { itemText } from './choose-words';
import { ITEM_ICONS } from './item-look';
import { onceOrEach, raiseText } from './words';

type Wording = (standing: ItemStanding) => { label: string; tone: Tone; note?: string };

function useStandingWords(): Wording {
  const text = useText(itemText);
  const shared = useText(raiseText);
  const language = useLanguage();
  const format = useFormat();
  return ({ state, lastOutcome, countedUntil, retryOn, bonusPoints }) => {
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
  };
}

interface ItemCardProps {
  item: RaiseItem;
  bureaus: BureauStanding[];
  checked: boolean;
  disabled: boolean;
  onToggle: () => void;
}

export function ItemCard({
  item,
  bureaus,
  checked,
  disabled,
  onToggle,
}: ItemCardProps): ReactElement {
  const text = useText(itemText);
  const language = useLanguage();
  const word = useStandingWords();
  const said = bureaus.flatMap(({ bureau, items }) =>
    items.filter((each) => each.item === item).map((standing) => ({ bureau, ...word(standing) })),
  );
  const labels = onceOrEach(said.map(({ bureau, label }) => [bureau, label]));
  const notes = onceOrEach(said.map(({ bureau, note }) => [bureau, note ?? null]));
  return (
    <MenuCard
      icon={ITEM_ICONS[item]}
      title={ITEM_NAMES[item][language]}
      description={text.qualifies[item]}
      checked={checked}
      disabled={disabled}
      onPress={onToggle}
    >
      {labels.map((label, index) => (
        <Badge key={label} label={label} tone={said[index]?.tone} />
      ))}
      {notes.map((note) => (
        <Text key={note} variant="caption" color="muted">
          {note}
        </Text>
      ))}
    </MenuCard>
  );
}
