import { isOwnScore } from '@csf/contract/credit/own-score';
import type { LatestScore } from '@csf/contract/credit/schemas';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { Inline } from '@/components/base/Layout';
import { ScoreArc } from '@/components/base/ScoreArc';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { signed } from '@/utils/signed';
import { scoreText } from './score-words';

function ChangeBadge({ latest }: { latest: LatestScore }): ReactElement {
  const words = useText(scoreText);
  const text = isOwnScore(latest) ? words.own : { ...words, first: words.firstCheck };
  const { change } = latest;
  if (change === null) return <Badge label={text.first} />;
  if (change === 0) return <Badge label={text.unchanged} />;
  const label = text.change(signed(change));
  return change > 0 ? (
    <Badge tone="success" icon="arrow-up" label={label} />
  ) : (
    <Badge tone="danger" icon="arrow-down" label={label} />
  );
}

export function ScoreDial({ latest }: { latest: LatestScore }): ReactElement {
  const text = useText(scoreText);
  const format = useFormat();
  const { cause, bureau, fetchedAt } = latest;
  return (
    <ScoreArc score={latest.score}>
      <Inline wrap justify="center" aria-live="polite" style={{ maxWidth: '100%' }}>
        <Badge tone="primary" label={text.grade(latest.grade)} />
        <ChangeBadge latest={latest} />
      </Inline>
      <Text variant="caption" color="subtle" align="center">
        {cause === 'typed' || cause === 'imported'
          ? text.own[cause](bureau, format.day(fetchedAt))
          : text.source(bureau, format.dateTime(fetchedAt))}
      </Text>
    </ScoreArc>
  );
}
