import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Page } from '@/components/base/Page';
import { EmptyState, QueryState, shownData } from '@/components/base/States';
import { HoldingAlert, isNewHolding } from '@/components/home/HoldingAlert';
import { NoticeRow } from '@/components/home/NoticesCard';
import { homeText } from '@/components/home/words';
import { useText } from '@/hooks/useText';
import { itemsOf } from '@/services/api/endpoints';
import { useNoticesInfiniteQuery } from '@/services/api/home';

export function NoticesScreen(): ReactElement {
  const text = useText(homeText);
  const query = useNoticesInfiniteQuery();
  const items = itemsOf(shownData(query));
  return (
    <Page
      title={text.notices}
      query={query}
      list={{
        items,
        paging: query,
        keyOf: (notice) => notice.id,
        renderItem: (notice) =>
          isNewHolding(notice) ? (
            <HoldingAlert notice={notice} />
          ) : (
            <Card>
              <NoticeRow notice={notice} />
            </Card>
          ),
      }}
    >
      <QueryState query={query}>
        {() => items.length === 0 && <EmptyState icon="checkmark-done" title={text.noNotices} />}
      </QueryState>
    </Page>
  );
}
