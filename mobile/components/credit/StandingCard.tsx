import { nextGrade } from '@csf/contract/credit/grade';
import { isOwnScore } from '@csf/contract/credit/own-score';
import type { LatestScore } from '@csf/contract/credit/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import type { ScoreCheck } from '@/hooks/credit/useScoreCheck';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import { CheckButton } from './CheckButton';
import { scoreText } from './score-words';
import { ScoreDial } from './ScoreDial';
import { creditText } from './words';

export function StandingCard({
  latest,
  check,
}: {
  latest: LatestScore;
  check: ScoreCheck;
}): ReactElement {
  const text = useText(creditText);
  const { own } = useText(scoreText);
  const { navigate } = useNavigation();
  const { has } = useOffering();
  const next = nextGrade(latest.score, latest.bureau);
  return (
    <Card>
      <ScoreDial latest={latest} />
      <Stack gap="xs">
        <Text variant="label" align="center">
          {next ? text.toNextGrade(next.points, next.grade) : text.topGrade}
        </Text>
        <Text variant="caption" color="subtle" align="center">
          {text.gradeNote}
        </Text>
      </Stack>
      {has('bureau') ? (
        <CheckButton check={check} isFirst={isOwnScore(latest)} />
      ) : (
        <Button
          variant="secondary"
          compact
          icon="create"
          label={own.record}
          onPress={() => navigate('RecordScore')}
        />
      )}
    </Card>
  );
}
