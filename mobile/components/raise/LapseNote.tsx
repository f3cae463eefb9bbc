import type { RaiseRequest } from '@csf/contract/raise/schemas';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { defineText } from '@/utils/text';
import { englishPoints } from './words';

const lapseText = defineText({
  ko: {
    lapsed: (points: number, day: string) =>
      `이 가점이 ${day}에 끝나서 점수가 ${points}점 내려갔어요. 신용이 나빠진 것은 아니에요.`,
  },
  en: {
    lapsed: (points, day) =>
      `This bonus lapsed after ${day}, which is why your score fell ${englishPoints(points)}. Your credit did not get worse.`,
  },
});

/** Says why the score fell, for a request whose bonus has lapsed. */
export function LapseNote({ request }: { request: RaiseRequest }): ReactElement | null {
  const text = useText(lapseText);
  const format = useFormat();
  const lapsed = request.progress.filter(({ bonus }) => bonus === 'lapsed');
  const points = lapsed.reduce((total, { bonusPoints }) => total + bonusPoints, 0);
  const lastDay = lapsed
    .flatMap(({ countedUntil }) => countedUntil ?? [])
    .sort()
    .at(-1);
  if (!lastDay || points === 0) return null;
  return <Banner tone="neutral" icon="time" message={text.lapsed(points, format.day(lastDay))} />;
}
