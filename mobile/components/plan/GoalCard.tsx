import type { Goal } from '@csf/contract/plan/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { MenuCard } from '@/components/base/MenuCard';
import { ProgressBar } from '@/components/base/ProgressBar';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import { goalText } from './goal-words';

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
