import type { RaiseOverview } from '@csf/contract/raise/schemas';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Card } from '@/components/base/Card';
import { Heading, Text } from '@/components/base/Text';
import { useScoreCheck } from '@/hooks/credit/useScoreCheck';
import { useText } from '@/hooks/useText';
import { defineText } from '@/utils/text';
import { englishPoints } from './words';

const introText = defineText({
  ko: {
    heading: '제때 낸 기록을 점수에 보태요',
    inForce: (points: number) => `가점 ${points}점이 반영되고 있어요`,
    terms: (bureau: string) =>
      `몇 점을 줄지는 ${bureau}가 정해요. 점수가 그대로일 수는 있어도, 보냈다고 내려가지는 않아요.`,
    overdueTitle: '연체 중에는 가점을 받기 어려워요',
    overdue: '밀린 금액을 먼저 갚는 것이 점수에 가장 도움이 돼요.',
    unchecked: '점수를 먼저 조회하면, 가점을 막는 연체가 있는지 미리 알려 드릴 수 있어요.',
    check: '내 점수 조회하기',
    unscoredTitle: '첫 점수를 받을 수 있어요',
    unscored: '카드나 대출이 없어도, 납부 기록으로 점수가 생길 수 있어요.',
  },
  en: {
    heading: 'Make your on-time payments count',
    inForce: (points) => `A bonus of ${englishPoints(points)} is in force`,
    terms: (bureau) =>
      `${bureau} decides the points. Your score may stay the same, but sending never lowers it.`,
    overdueTitle: 'A bonus is unlikely while you are overdue',
    overdue: 'Clearing your arrears first will help your score most.',
    unchecked: 'Check your score first, and we can tell you if arrears would block a bonus.',
    check: 'Check my score',
    unscoredTitle: 'You can earn a first score',
    unscored: 'Payment records can give you a score, even with no card or loan.',
  },
});

export function RaiseIntro({ overview }: { overview: RaiseOverview }): ReactElement {
  const text = useText(introText);
  const check = useScoreCheck(undefined);
  const { situation, pointsInForce, bureau } = overview;
  return (
    <>
      {situation === 'overdue' && (
        <Banner tone="warning" title={text.overdueTitle} message={text.overdue} />
      )}
      {situation === 'unscored' && (
        <Banner icon="sparkles" title={text.unscoredTitle} message={text.unscored} />
      )}
      {situation === 'unchecked' && (
        <Banner
          message={text.unchecked}
          action={{
            label: text.check,
            needsNetwork: true,
            loading: check.isRunning,
            onPress: check.run,
          }}
        />
      )}
      <Card gap="xs">
        <Heading>{pointsInForce > 0 ? text.inForce(pointsInForce) : text.heading}</Heading>
        <Text variant="small" color="muted">
          {text.terms(bureau)}
        </Text>
      </Card>
    </>
  );
}
