import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Page } from '@/components/base/Page';
import { EmptyState, QueryState, shownData } from '@/components/base/States';
import { Text } from '@/components/base/Text';
import { historyText } from '@/components/raise/history-words';
import { HistoryCard } from '@/components/raise/HistoryCard';
import { RenewalCard } from '@/components/raise/RenewalCard';
import { onceOrEach, raiseText } from '@/components/raise/words';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { itemsOf } from '@/services/api/endpoints';
import { useRaiseHistoryInfiniteQuery, useRaiseOverviewQuery } from '@/services/api/raise';

export function RaiseHistoryScreen({ navigation }: ScreenProps<'RaiseHistory'>): ReactElement {
  const text = useText(historyText);
  const { title, history, plus } = useText(raiseText);
  const query = useRaiseHistoryInfiniteQuery();
  const overview = useRaiseOverviewQuery().currentData;
  const requests = itemsOf(shownData(query));

  const inForce = onceOrEach(
    (overview?.bureaus ?? []).map(({ bureau, pointsInForce }) => [
      bureau,
      pointsInForce > 0 ? plus(pointsInForce) : null,
    ]),
  );

  const empty = (
    <EmptyState
      icon="trending-up"
      title={text.empty}
      message={text.emptyHelp}
      action={{ label: title, onPress: () => navigation.popTo('Raise') }}
    />
  );
  const summary = overview && (
    <>
      <Card gap="xs">
        <Text variant="small" color="muted">
          {text.inForce}
        </Text>
        <Text variant="figure" color={inForce.length > 0 ? 'success' : 'text'}>
          {inForce.join('\n') || text.none}
        </Text>
      </Card>
      <RenewalCard overview={overview} />
    </>
  );

  return (
    <Page
      title={history}
      query={query}
      list={{
        items: requests,
        keyOf: ({ id }) => id,
        renderItem: (request) => <HistoryCard request={request} />,
        paging: query,
      }}
    >
      <QueryState query={query}>{() => (requests.length === 0 ? empty : summary)}</QueryState>
    </Page>
  );
}
