import { nextGrade } from '@csf/contract/credit/grade';
import { isOwnScore } from '@csf/contract/credit/own-score';
import type { LatestScore } from '@csf/contract/credit/schemas';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import type { ScoreCheck } from '@/hooks/credit/useScoreCheck';
import { useText } from '@/hooks/useText';
import { CheckButton } from './CheckButton';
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
      <CheckButton check={check} isFirst={isOwnScore(latest)} />
    </Card>
  );
}
