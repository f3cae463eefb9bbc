import type { Unscored } from '@csf/contract/credit/schemas';
import type { ReactElement, ReactNode } from 'react';
import { Icon } from '@/components/base/Icon';
import { Inline, Stack } from '@/components/base/Layout';
import { Card } from '@/components/base/Card';
import { ScoreArc } from '@/components/base/ScoreArc';
import { EmptyState } from '@/components/base/States';
import { Heading, Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import type { ScoreCheck } from '@/hooks/credit/useScoreCheck';
import { useText } from '@/hooks/useText';
import { CheckButton } from './CheckButton';
import { scoreText } from './score-words';

interface NoScoreCardProps {
  /** Null before the first check. */
  unscored: Unscored | null;
  check: ScoreCheck;
  /** The way to a first score, for a member who has only a thin file. */
  remedy?: ReactNode;
}

export function NoScoreCard({ unscored, check, remedy }: NoScoreCardProps): ReactElement {
  const text = useText(scoreText);
  const format = useFormat();
  if (!unscored) {
    return (
      <Card gap="lg">
        <ScoreArc score={null}>
          <Heading align="center">{text.emptyHeading}</Heading>
          <Text variant="small" color="muted" align="center">
            {text.emptyNote}
          </Text>
        </ScoreArc>
        <CheckButton check={check} isFirst />
      </Card>
    );
  }
  return (
    <EmptyState
      icon="leaf"
      tone="success"
      title={text.unscoredTitle}
      message={text.unscored[unscored.reason]}
    >
      {unscored.reason === 'no_history' && (
        <>
          <Stack gap="sm">
            <Text variant="label">{text.buildTitle}</Text>
            {text.build.map((step) => (
              <Inline key={step} align="flex-start">
                <Icon name="checkmark" tone="success" />
                <Text variant="small">{step}</Text>
              </Inline>
            ))}
          </Stack>
          {remedy}
        </>
      )}
      <CheckButton check={check} />
      <Text variant="caption" color="subtle" align="center">
        {text.checkedAt(format.dateTime(unscored.checkedAt))}
      </Text>
    </EmptyState>
  );
}
