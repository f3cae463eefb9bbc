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
import { ITEM_ICONS } from './item-look';
import { rowText } from './request-words';
import { raiseText } from './words';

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
