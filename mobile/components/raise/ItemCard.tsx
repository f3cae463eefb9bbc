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
import { defineText } from '@/utils/text';
import { ITEM_ICONS } from './item-look';
import { raiseText } from './words';

const itemText = defineText({
  ko: {
    qualifies: {
      health_insurance: '본인 이름으로 6개월 이상 낸 분',
      pension: '6개월 이상 밀리지 않고 낸 분',
      telecom: 'SKT·KT·LG U+를 본인 명의로 6개월 이상 쓴 분',
      income: '국세청에 신고된 소득이 있는 분',
    },
    neverSent: '아직 안 보냈어요',
    inProgress: '진행 중',
    ready: '다시 보낼 수 있어요',
    renewNow: '지금 보내면 연장돼요',
    againFrom: (day: string) => `${day}부터 다시 보낼 수 있어요`,
  },
  en: {
    qualifies: {
      health_insurance: 'If you have paid in your own name for 6 months',
      pension: 'If you have paid on time for 6 months',
      telecom: 'If you have had your own SKT, KT or LG U+ line for 6 months',
      income: 'If you have income filed with the tax service',
    },
    neverSent: 'Never sent',
    inProgress: 'In progress',
    ready: 'Can be sent again',
    renewNow: 'Send it now to renew it',
    againFrom: (day) => `Can be sent again from ${day}`,
  },
});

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
