import { atEachBureau } from '@csf/contract/raise/by-bureau';
import { nameItems } from '@csf/contract/raise/items';
import type { RaiseRequest } from '@csf/contract/raise/schemas';
import { sumOf } from '@csf/contract/sums';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import { useRaiseOverviewQuery } from '@/services/api/raise';
import { lapseText } from './history-words';
import { onceOrEach } from './words';

/** Says why the score fell, for a request whose bonus has lapsed. */
export function LapseNote({ request: whole }: { request: RaiseRequest }): ReactElement | null {
  const text = useText(lapseText);
  const language = useLanguage();
  const format = useFormat();
  const isUnscored = useRaiseOverviewQuery().currentData?.situation === 'unscored';

  function messageOf(request: RaiseRequest): string | null {
    const lapsed = request.progress.filter(({ bonus }) => bonus === 'lapsed');
    const points = sumOf(lapsed, ({ bonusPoints }) => bonusPoints);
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
    return isUnscored || hasFirstScoreLapsed
      ? text.scoreLapsed(items, day)
      : text.lapsed(items, points, day);
  }

  const messages = onceOrEach(
    atEachBureau(whole).map((each) => [each.consent.bureau, messageOf(each)]),
  );
  if (messages.length === 0) return null;
  return <Banner tone="neutral" icon="time" message={messages.join('\n')} />;
}
