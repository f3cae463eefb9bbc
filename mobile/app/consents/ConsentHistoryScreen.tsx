import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { Page } from '@/components/base/Page';
import { Row } from '@/components/base/Row';
import { EmptyState, QueryState, shownData } from '@/components/base/States';
import { WithAside } from '@/components/base/WithAside';
import { consentsText, historyText } from '@/components/consents/words';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { itemsOf } from '@/services/api/endpoints';
import { useConsentHistoryInfiniteQuery } from '@/services/api/members';

export function ConsentHistoryScreen(): ReactElement {
  const text = useText(historyText);
  const { consents } = useText(consentsText);
  const format = useFormat();
  const query = useConsentHistoryInfiniteQuery();
  const items = itemsOf(shownData(query));
  return (
    <Page
      title={text.title}
      query={query}
      list={{
        items,
        paging: query,
        keyOf: ({ id }) => id,
        renderItem: ({ type, granted, at }) => (
          <Card>
            <WithAside
              aside={
                <Badge
                  label={granted ? text.granted : text.withdrawn}
                  tone={granted ? 'success' : 'neutral'}
                />
              }
            >
              <Row title={consents[type].name} subtitle={format.dateTime(at)} />
            </WithAside>
          </Card>
        ),
      }}
    >
      <QueryState query={query}>
        {() => items.length === 0 && <EmptyState icon="shield-checkmark" title={text.none} />}
      </QueryState>
    </Page>
  );
}
