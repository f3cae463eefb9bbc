import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Page } from '@/components/base/Page';
import { EmptyState, QueryState, shownData } from '@/components/base/States';
import { ReportCard } from '@/components/reports/ReportCard';
import { RequestReportButton } from '@/components/reports/RequestReportButton';
import { reportText } from '@/components/reports/words';
import { usePolling } from '@/hooks/usePolling';
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { itemsOf } from '@/services/api/endpoints';
import { useReportsInfiniteQuery } from '@/services/api/reports';

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>): ReactElement {
  const text = useText(reportText);
  const query = useReportsInfiniteQuery();
  const items = itemsOf(shownData(query));
  const hasOpen = items.some((report) => report.status !== 'published');
  usePolling(query, 'person', hasOpen);
  useRefetchOnReturn(query.refetch);
  return (
    <Page
      title={text.title}
      query={query}
      list={{
        items,
        paging: query,
        keyOf: (report) => report.id,
        renderItem: (report) => (
          <ReportCard
            report={report}
            description={
              report.basis ? text.basis(report.basis.score, report.basis.grade) : undefined
            }
            onPress={() => navigation.navigate('Report', { id: report.id })}
          />
        ),
      }}
      footer={<RequestReportButton disabled={hasOpen} />}
    >
      <QueryState query={query}>
        {() => (
          <>
            {items.length === 0 && (
              <EmptyState
                icon="document-text"
                title={text.emptyTitle}
                message={text.emptyMessage}
              />
            )}
            <Banner
              icon={hasOpen ? 'time' : 'shield-checkmark'}
              message={hasOpen ? text.oneAtATime : text.shared}
            />
          </>
        )}
      </QueryState>
    </Page>
  );
}
