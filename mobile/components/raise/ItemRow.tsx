import { ITEM_NAMES } from '@csf/contract/raise/items';
import { OUTCOME_WORDS } from '@csf/contract/raise/outcome-words';
import { isItemOpen, type ItemStatus } from '@csf/contract/raise/outcomes';
import type { ItemProgress } from '@csf/contract/raise/schemas';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { useLanguage, useText } from '@/hooks/useText';
import type { Tone } from '@/theme';
import { formatTime } from '@/utils/dates';
import { defineText } from '@/utils/text';
import { ITEM_ICONS } from './item-look';
import { raiseText } from './words';

const rowText = defineText({
  ko: {
    stages: {
      collecting: '내역을 가져오고 있어요',
      submitting: '신용평가사에 보내고 있어요',
      reviewing: '심사 중이에요',
    },
    months: (count: number) => `${count}개월 확인`,
    retrying: (time: string) => `기관의 답이 없어 ${time}에 다시 시도해요`,
  },
  en: {
    stages: {
      collecting: 'Collecting the record',
      submitting: 'Sending to the bureau',
      reviewing: 'Under review',
    },
    months: (count) => (count === 1 ? '1 month found' : `${count} months found`),
    retrying: (time) => `No answer yet. We try again at ${time}`,
  },
});

const TONES: Partial<Record<ItemStatus, Tone>> = {
  applied: 'success',
  no_gain: 'neutral',
  rejected: 'warning',
  failed: 'warning',
};

/** One item of a request, under way or ended. */
export function ItemRow({ progress }: { progress: ItemProgress }): ReactElement {
  const text = useText(rowText);
  const { plus } = useText(raiseText);
  const language = useLanguage();
  const { tones } = useTheme();
  const { item, status, outcome, monthsFound, points, nextAttemptAt } = progress;
  const stage = isItemOpen(status)
    ? text.stages[status]
    : outcome && OUTCOME_WORDS[outcome][language].label;
  const facts = [stage, monthsFound === null ? null : text.months(monthsFound)];
  return (
    <Row
      icon={ITEM_ICONS[item]}
      tone={TONES[status]}
      title={ITEM_NAMES[item][language]}
      subtitle={facts.filter(Boolean).join(' · ')}
      value={points > 0 ? plus(points) : undefined}
      valueColor="success"
      trailing={
        isItemOpen(status) ? (
          <ActivityIndicator aria-hidden color={tones.primary.fill} />
        ) : undefined
      }
    >
      {nextAttemptAt && (
        <Text variant="caption" color="warning">
          {text.retrying(formatTime(nextAttemptAt))}
        </Text>
      )}
    </Row>
  );
}
