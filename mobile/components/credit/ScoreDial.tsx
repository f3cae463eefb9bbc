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

function ChangeBadge({ change }: Pick<LatestScore, 'change'>): ReactElement {
  const text = useText(scoreText);
  if (change === null) return <Badge label={text.firstCheck} />;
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
  return (
    <ScoreArc score={latest.score}>
      <Inline wrap justify="center" aria-live="polite" style={{ maxWidth: '100%' }}>
        <Badge tone="primary" label={text.grade(latest.grade)} />
        <ChangeBadge change={latest.change} />
      </Inline>
      <Text variant="caption" color="subtle" align="center">
        {text.source(latest.bureau, format.dateTime(latest.fetchedAt))}
      </Text>
    </ScoreArc>
  );
}
