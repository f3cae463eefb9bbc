import { nameItems } from '@csf/contract/raise/items';
import type { RaiseRequest } from '@csf/contract/raise/schemas';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import { defineText } from '@/utils/text';
import { englishPoints } from './words';

const lapseText = defineText({
  ko: {
    lapsed: (items: string, points: number, day: string) =>
      `${items} 가점이 ${day}에 끝나서 점수가 ${points}점 내려갔어요. 신용이 나빠진 것은 아니에요.`,
  },
  en: {
    lapsed: (items, points, day) =>
      `${items}: the bonus lapsed after ${day}, which is why your score fell ${englishPoints(points)}. Your credit did not get worse.`,
  },
});

/** Says why the score fell, for a request whose bonus has lapsed. */
export function LapseNote({ request }: { request: RaiseRequest }): ReactElement | null {
  const text = useText(lapseText);
  const language = useLanguage();
  const format = useFormat();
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
  return (
    <Banner tone="neutral" icon="time" message={text.lapsed(items, points, format.day(lastDay))} />
  );
}
