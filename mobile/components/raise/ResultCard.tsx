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
import { defineText } from '@/utils/text';
import { useVerdict, type VerdictKind } from './verdict';
import { englishPoints } from './words';

const resultText = defineText({
  ko: {
    notes: {
      no_gain: '흔히 있는 결과이고, 점수에 불이익은 없어요. 이유는 아래에 있어요.',
      rejected: '점수에 불이익은 없어요. 이유와 할 수 있는 일을 아래에 정리했어요.',
      failed: '점수에 불이익은 없어요. 다시 보낼 수 있어요.',
      unconfirmed: '신용평가사에 도착한 내역은 반영됐을 수도 있어요. 점수에 불이익은 없어요.',
    },
    firstScore:
      '보낸 내역으로 매긴 점수예요. 다른 신용 이력이 없으면 가점이 끝날 때 함께 없어질 수 있어요.',
    partial: (counted: number, all: number) => `고른 내역 ${all}개 중 ${counted}개가 반영됐어요.`,
    move: (before: number, after: number) => `${before}점 → ${after}점`,
    standing: (score: number, grade: number) => `${score}점 · ${grade}등급`,
    grade: (grade: number) => `${grade}등급`,
    newGrade: (before: number, after: number) => `${before}등급 → ${after}등급`,
    other: (points: number) =>
      `이와 별개로, 신청 전 마지막 조회보다 다른 이유로 ${Math.abs(points)}점 ${points > 0 ? '올랐어요' : '내려갔어요'}.`,
  },
  en: {
    notes: {
      no_gain: 'This is a common result, and it does your score no harm. The reasons are below.',
      rejected: 'This does your score no harm. The reasons, and what you can do, are below.',
      failed: 'This does your score no harm, and you can send it again.',
      unconfirmed:
        'A record that reached the bureau may still count. This does your score no harm.',
    },
    firstScore:
      'It rests on these records. With no other credit history, it may end when their bonus does.',
    partial: (counted, all) => `${counted} of your ${all} records counted.`,
    move: (before, after) => `${before} → ${after}`,
    standing: (score, grade) => `Score ${score} · Grade ${grade}`,
    grade: (grade) => `Grade ${grade}`,
    newGrade: (before, after) => `Grade ${before} → ${after}`,
    other: (points) =>
      `Separately, your score ${points > 0 ? 'rose' : 'fell'} ${englishPoints(Math.abs(points))} for other reasons since your last check before this request.`,
  },
});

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
  const { kind, headline, icon, tone } = useVerdict(request);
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
