import { nameItems } from '@csf/contract/raise/items';
import type { RaiseRequest } from '@csf/contract/raise/schemas';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import { useRaiseOverviewQuery } from '@/services/api/raise';
import { defineText } from '@/utils/text';
import { englishPoints } from './words';

const lapseText = defineText({
  ko: {
    lapsed: (items: string, points: number, day: string) =>
      `${items} 가점이 ${day}에 끝나서 점수에서 ${points}점이 빠졌어요. 신용이 나빠진 것은 아니에요.`,
    scoreLapsed: (items: string, day: string) =>
      `${items} 가점이 ${day}에 끝났어요. 이 내역만으로 매긴 점수는 가점과 함께 없어져요. 신용이 나빠진 것은 아니에요.`,
  },
  en: {
    lapsed: (items, points, day) =>
      `${items}: the bonus lapsed after ${day}, which took ${englishPoints(points)} off your score. Your credit did not get worse.`,
    scoreLapsed: (items, day) =>
      `${items}: the bonus lapsed after ${day}. A score that rests on these records alone ends with it. Your credit did not get worse.`,
  },
});

/** Says why the score fell, for a request whose bonus has lapsed. */
export function LapseNote({ request }: { request: RaiseRequest }): ReactElement | null {
  const text = useText(lapseText);
  const language = useLanguage();
  const format = useFormat();
  const isUnscored = useRaiseOverviewQuery().currentData?.situation === 'unscored';
  const lapsed = request.progress.filter(({ bonus }) => bonus === 'lapsed');
  const points = lapsed.reduce((total, { bonusPoints }) => total + bonusPoints, 0);
  const lastDay = lapsed
    .flatMap(({ countedUntil }) => countedUntil ?? [])
    .sort()
    .at(-1);
  if (!lastDay || points === 0) return null;
  const items = nameItems(
    lapsed.map(({ item }) => item),
    language,
  );
  const hasFirstScoreLapsed =
    request.scoreMove?.before === null &&
    request.progress.every(({ bonus }) => bonus === null || bonus === 'lapsed');
  const day = format.day(lastDay);
  const message =
    isUnscored || hasFirstScoreLapsed
      ? text.scoreLapsed(items, day)
      : text.lapsed(items, points, day);
  return <Banner tone="neutral" icon="time" message={message} />;
}
