import type { BureauScore } from '@csf/contract/credit/schemas';
import type { ReactElement } from 'react';
import { Inline, Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { scoreText } from '@/components/credit/score-words';
import { DelayNote, MoveBadge, ScoreDate } from '@/components/credit/ScoreFacts';
import { useText } from '@/hooks/useText';
import { signed } from '@/utils/signed';

/** The bureau that is not on the dial, in one line. */
export function OtherScore({ standing }: { standing: BureauScore }): ReactElement {
  const text = useText(scoreText);
  const { bureau, latest, unscored, delay } = standing;
  const change = !delay && latest?.change;
  return (
    <Stack gap="xs">
      <Inline wrap justify="space-between">
        <Inline wrap style={{ maxWidth: '100%' }}>
          <Text variant="heading">
            {latest ? `${bureau} ${text.points(latest.score)}` : bureau}
          </Text>
          {change ? <MoveBadge change={change} label={signed(change)} /> : null}
        </Inline>
        {latest ? (
          <ScoreDate latest={latest} />
        ) : (
          <Text variant="small" color="muted">
            {unscored ? text.noScore : text.notChecked}
          </Text>
        )}
      </Inline>
      <DelayNote standing={standing} />
    </Stack>
  );
}
