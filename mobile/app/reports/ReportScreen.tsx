import type { ReactElement } from 'react';
import { Page } from '@/components/base/Page';
import { EmptyState, QueryState } from '@/components/base/States';
import { ReportBody } from '@/components/reports/ReportBody';
import { ReportHead } from '@/components/reports/ReportCard';
import { reportText } from '@/components/reports/words';
import { useMarkRead } from '@/hooks/useMarkRead';
import { usePolling } from '@/hooks/usePolling';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useReportQuery } from '@/services/api/reports';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const text = useText(reportText);
  const query = useReportQuery({ params: { id: route.params.id } });
  usePolling(query, 'person', query.currentData?.publishedAt === null);
  useMarkRead(route.params.id, query.currentData?.status === 'published');
  return (
    <Page title={text.detailTitle} query={query}>
      <QueryState query={query}>
        {(report) => (
          <>
            <ReportHead report={report} />
            {report.status === 'published' ? (
              <ReportBody content={report} />
            ) : (
              <EmptyState
                icon="create"
                title={text.preparingTitle}
                message={text.preparingMessage}
              />
            )}
          </>
        )}
      </QueryState>
    </Page>
  );
}
