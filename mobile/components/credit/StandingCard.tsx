import { isOwnScore } from '@csf/contract/credit/own-score';
import type { LatestScore } from '@csf/contract/credit/schemas';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { ScoreArc } from '@/components/base/ScoreArc';
import { Text } from '@/components/base/Text';
import type { ScoreCheck } from '@/hooks/credit/useScoreCheck';
import { useText } from '@/hooks/useText';
import { CheckButton } from './CheckButton';
import { GradeAndChange, ScoreDate } from './ScoreFacts';
import { creditText } from './words';

export function StandingCard({
  latest,
  check,
}: {
  latest: LatestScore;
  check: ScoreCheck;
}): ReactElement {
  return (
    <Card>
      <ScoreArc score={latest.score}>
        <GradeAndChange latest={latest} centred />
        <ScoreDate latest={latest} centred />
      </ScoreArc>
      <Text variant="caption" color="subtle" align="center">
        {useText(creditText).gradeNote}
      </Text>
      <CheckButton check={check} isFirst={isOwnScore(latest)} />
    </Card>
  );
}
