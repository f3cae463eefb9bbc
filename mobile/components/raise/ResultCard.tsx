import type { RaiseRequest, ScoreMove } from '@csf/contract/raise/schemas';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { RoundIcon } from '@/components/base/Icon';
import { Inline, Stack } from '@/components/base/Layout';
import { ScoreArc } from '@/components/base/ScoreArc';
import { Heading, Text } from '@/components/base/Text';
import { useText } from '@/hooks/useText';
import { resultText } from './result-words';
import { useVerdicts, type VerdictKind } from './verdict';

function BeforeAndAfter({ move: { before, after } }: { move: ScoreMove }): ReactElement {
  const text = useText(resultText);
  return (
    <ScoreArc score={after.score} before={before?.score}>
      <Inline wrap justify="center">
        {before && before.score < after.score && (
          <Badge tone="success" label={text.move(before.score, after.score)} />
        )}
        {before && before.grade !== after.grade ? (
          <Badge tone="success" icon="ribbon" label={text.newGrade(before.grade, after.grade)} />
        ) : (
          <Badge tone="primary" label={text.grade(after.grade)} />
        )}
      </Inline>
    </ScoreArc>
  );
}

function noteOf(
  { progress }: RaiseRequest,
  kind: VerdictKind,
  text: typeof resultText.ko,
): string | null {
  if (kind === 'no_gain' || kind === 'rejected' || kind === 'failed' || kind === 'unconfirmed')
    return text.notes[kind];
  const counted = progress.filter(({ status }) => status === 'applied').length;
  return counted < progress.length ? text.partial(counted, progress.length) : null;
}

export function ResultCard({ request }: { request: RaiseRequest }): ReactElement {
  const text = useText(resultText);
  const { space } = useTheme();
  const { kind, headline, icon, tone } = useVerdicts()(request);
  const { scoreMove } = request;
  // With nothing gained the reason matters most, and the dial would push it out of sight.
  const arcMove = kind === 'no_gain' || kind === 'unconfirmed' ? null : scoreMove;
  const notes = [
    noteOf(request, kind, text),
    kind === 'first_score' ? text.firstScore : null,
    scoreMove?.otherChange ? text.other(scoreMove.otherChange) : null,
  ];
  return (
    <Card>
      <Stack align="center" gap="md" style={{ paddingVertical: space.sm }}>
        {!arcMove && <RoundIcon name={icon} tone={tone} size={64} />}
        <Heading
          variant="title"
          color={tone === 'success' ? tone : 'text'}
          align="center"
          aria-live="polite"
        >
          {headline}
        </Heading>
        {arcMove && <BeforeAndAfter move={arcMove} />}
        {scoreMove && !arcMove && (
          <Stack>
            <Badge
              tone="primary"
              label={text.standing(scoreMove.after.score, scoreMove.after.grade)}
            />
          </Stack>
        )}
        {notes
          .filter((note) => note !== null)
          .map((note) => (
            <Text key={note} variant="small" color="muted" align="center">
              {note}
            </Text>
          ))}
      </Stack>
    </Card>
  );
}
