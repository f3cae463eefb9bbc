import { isOwnScore } from '@csf/contract/credit/own-score';
import type { BureauScore, LatestScore } from '@csf/contract/credit/schemas';
import { SCORE_DAYS_CURRENT } from '@csf/contract/freshness/age';
import type { ReactElement } from 'react';
import { AsOf } from '@/components/base/AsOf';
import { Badge } from '@/components/base/Badge';
import { Inline } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { signed } from '@/utils/signed';
import { scoreText } from './score-words';

export function MoveBadge({ change, label }: { change: number; label: string }): ReactElement {
  return change > 0 ? (
    <Badge tone="success" icon="arrow-up" label={label} />
  ) : (
    <Badge tone="danger" icon="arrow-down" label={label} />
  );
}

function ChangeBadge({ latest }: { latest: LatestScore }): ReactElement | null {
  const words = useText(scoreText);
  const text = isOwnScore(latest) ? words.own : { ...words, first: words.firstCheck };
  const { change, freshness } = latest;
  // The last check got no answer, which must not read as "no change".
  if (freshness.gaps.length > 0) return null;
  if (change === null) return <Badge label={text.first} />;
  if (change === 0) return <Badge label={text.unchanged} />;
  return <MoveBadge change={change} label={text.change(signed(change))} />;
}

interface ScoreProps {
  latest: LatestScore;
  centred?: boolean;
}

export function GradeAndChange({ latest, centred }: ScoreProps): ReactElement {
  const text = useText(scoreText);
  return (
    <Inline
      wrap
      gap="xs"
      justify={centred ? 'center' : undefined}
      aria-live="polite"
      style={{ maxWidth: '100%' }}
    >
      <Badge tone="primary" label={text.grade(latest.grade)} />
      <ChangeBadge latest={latest} />
    </Inline>
  );
}

/** `DelayNote` tells of a bureau that did not answer, so the gaps are left to it. */
export function ScoreDate({ latest, centred }: ScoreProps): ReactElement {
  const text = useText(scoreText);
  const format = useFormat();
  const { cause, bureau, fetchedAt, freshness } = latest;
  const label =
    cause === 'typed' || cause === 'imported'
      ? text.own[cause](bureau, format.day(fetchedAt))
      : text.source(bureau, format.dateTime(fetchedAt));
  return (
    <AsOf
      freshness={{ ...freshness, gaps: [] }}
      label={label}
      daysCurrent={SCORE_DAYS_CURRENT}
      brief="all"
      centred={centred}
    />
  );
}

export function DelayNote({ standing }: { standing?: BureauScore }): ReactElement | null {
  const text = useText(scoreText);
  if (!standing?.delay) return null;
  const { bureau, delay, latest } = standing;
  return (
    <Text variant="caption" weight="600" color="warning" aria-live="polite">
      {text.delay[delay.kind](bureau)}
      {latest && ` ${text.earlierScore}`}
    </Text>
  );
}
