import type { QueueView } from '@csf/contract/agent/schemas';
import type { Page } from '@csf/contract/route';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { ShowMore, type Paging } from '@/components/base/Page';
import { SegmentedControl } from '@/components/base/SegmentedControl';
import { EmptyState, QueryState, shownData, type QueryResult } from '@/components/base/States';
import { InquiryCard } from '@/components/inquiries/InquiryCard';
import { ReportCard } from '@/components/reports/ReportCard';
import { usePolling } from '@/hooks/usePolling';
import { useText } from '@/hooks/useText';
import { usePane } from '@/navigation/panes';
import { useDetail } from '@/navigation/useDetail';
import { useInquiryQueueInfiniteQuery, useReportQueueInfiniteQuery } from '@/services/api/agent';
import { itemsOf } from '@/services/api/endpoints';
import { formatTime } from '@/utils/dates';
import { agentText } from './words';

const QUEUES = ['inquiries', 'reports'] as const;
const VIEWS = ['waiting', 'done'] as const;
type QueueName = (typeof QUEUES)[number];

interface QueueRowProps {
  screen: 'AgentInquiry' | 'AgentReport';
  params: { id: string; view: QueueView };
  children: (open: () => void) => ReactElement;
}

function QueueRow({ screen, params, children }: QueueRowProps): ReactElement {
  const { radius, tones } = useTheme();
  const ring = { borderRadius: radius.md, boxShadow: `0 0 0 2px ${tones.primary.fill}` };
  const { isOpen, onPress } = useDetail(screen, params);
  return <View style={isOpen && ring}>{children(onPress)}</View>;
}

interface QueueListProps<Item> {
  query: QueryResult<{ pages: Page<Item>[] }> & Paging;
  view: QueueView;
  screen: QueueRowProps['screen'];
  renderItem: (item: Item, open: () => void) => ReactElement;
}

function QueueList<Item extends { id: string }>({
  query,
  view,
  screen,
  renderItem,
}: QueueListProps<Item>): ReactElement {
  const text = useText(agentText);
  const items = itemsOf(shownData(query));
  usePolling(query, 'person', view === 'waiting');
  return (
    <>
      <QueryState query={query}>
        {() =>
          items.length === 0 && (
            <EmptyState icon="checkmark-done" tone="success" title={text.empty[view]} />
          )
        }
      </QueryState>
      {items.map((item) => (
        <QueueRow key={item.id} screen={screen} params={{ id: item.id, view }}>
          {(open) => renderItem(item, open)}
        </QueueRow>
      ))}
      <ShowMore paging={query} />
    </>
  );
}

export function Queues(): ReactElement {
  const text = useText(agentText);
  const { opened } = usePane();
  const [queue, setQueue] = useState<QueueName>(
    opened?.name === 'AgentReport' ? 'reports' : 'inquiries',
  );
  const [view, setView] = useState<QueueView>(opened?.params?.view === 'done' ? 'done' : 'waiting');
  const inquiries = useInquiryQueueInfiniteQuery(
    { query: { view } },
    { skip: queue !== 'inquiries' },
  );
  const reports = useReportQueueInfiniteQuery({ query: { view } }, { skip: queue !== 'reports' });
  return (
    <>
      <SegmentedControl
        label={text.queue}
        options={QUEUES.map((value) => ({ value, label: text.queues[value] }))}
        value={queue}
        onChange={setQueue}
      />
      <SegmentedControl
        label={text.view}
        options={VIEWS.map((value) => ({ value, label: text.views[value] }))}
        value={view}
        onChange={setView}
      />
      {queue === 'inquiries' ? (
        <QueueList
          screen="AgentInquiry"
          view={view}
          query={inquiries}
          renderItem={(inquiry, open) => <InquiryCard inquiry={inquiry} onPress={open} />}
        />
      ) : (
        <QueueList
          screen="AgentReport"
          view={view}
          query={reports}
          renderItem={(report, open) => (
            <ReportCard report={report} description={formatTime(report.createdAt)} onPress={open} />
          )}
        />
      )}
    </>
  );
}
