import type { Condition, Goal } from '@csf/contract/plan/schemas';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { Divider, Inline, Stack } from '@/components/base/Layout';
import { MenuCard } from '@/components/base/MenuCard';
import { ProgressBar } from '@/components/base/ProgressBar';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import { goalText } from './goal-words';

const LOOKS = {
  met: { tone: 'success', icon: 'checkmark' },
  missed: { tone: 'danger', icon: 'close' },
  unknown: { tone: 'warning', icon: 'help' },
  reference: { tone: 'neutral' },
} as const;

export function GoalCard({ goal }: { goal: Goal | null }): ReactElement {
  const text = useText(goalText);
  const language = useLanguage();
  const format = useFormat();
  const { navigate } = useNavigation();
  const onPress = (): void => navigate('Goal');
  if (!goal) {
    return (
      <MenuCard
        icon="flag"
        tone="secondary"
        title={text.invite}
        description={text.inviteNote}
        onPress={onPress}
      />
    );
  }

  const { isReached, progress, daysLeft } = goal;
  const day = format.day(goal.date);
  return (
    <Card
      title={goal.title[language]}
      action={{ label: text.change, 'aria-label': text.changeLabel, onPress }}
      gap="sm"
    >
      <Text variant="label" color={isReached ? 'success' : 'primary'}>
        {goal.distance[language]}
      </Text>
      {progress !== null && (
        <ProgressBar
          label={goal.title[language]}
          value={isReached ? 1 : progress}
          tone={isReached ? 'success' : 'primary'}
        />
      )}
      {isReached ? (
        <Badge tone="success" icon="checkmark" label={text.reached} />
      ) : (
        <Text variant="small" color={daysLeft < 0 ? 'warning' : 'muted'}>
          {daysLeft < 0 ? text.passed(day) : text.until(day, daysLeft)}
        </Text>
      )}
    </Card>
  );
}

export function ConditionsCard({ conditions }: { conditions: Condition[] }): ReactElement {
  const text = useText(goalText);
  const language = useLanguage();
  const format = useFormat();
  return (
    <Card title={text.conditions} gap="sm">
      {conditions.map(({ name, status, rule, yours, asOf }) => (
        <Fragment key={name}>
          <Inline align="flex-start">
            <Stack gap="none" grow>
              <Text variant="small" weight="600">
                {rule[language]}
              </Text>
              <Text variant="caption" color="subtle">
                {text.asOf(asOf.includes('-') ? format.month(asOf) : text.year(asOf))}
              </Text>
              <Text variant="small" color="muted">
                {yours[language]}
              </Text>
            </Stack>
            <Badge {...LOOKS[status]} label={text.statuses[status]} />
          </Inline>
          <Divider />
        </Fragment>
      ))}
      <Text variant="caption" color="muted">
        {text.noPromise}
      </Text>
    </Card>
  );
}
