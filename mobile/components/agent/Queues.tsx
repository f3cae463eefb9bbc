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
import { useInquiryQueueInfiniteQuery, useReportQueueInfiniteQuery } from '@/services/api/agent';
import { itemsOf } from '@/services/api/endpoints';
import { formatTime } from '@/utils/dates';
import { agentText } from './words';

const QUEUES = ['inquiries', 'reports'] as const;
const VIEWS = ['waiting', 'done'] as const;
type QueueName = (typeof QUEUES)[number];

export interface QueueItem {
  queue: QueueName;
  id: string;
  view?: QueueView;
}

interface QueueListProps<Item> {
  query: QueryResult<{ pages: Page<Item>[] }> & Paging;
  view: QueueView;
  selectedId?: string;
  renderItem: (item: Item) => ReactElement;
}

function QueueList<Item extends { id: string }>({
  query,
  view,
  selectedId,
  renderItem,
}: QueueListProps<Item>): ReactElement {
  const text = useText(agentText);
  const { radius, tones } = useTheme();
  const ring = { borderRadius: radius.md, boxShadow: `0 0 0 2px ${tones.primary.fill}` };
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
        <View key={item.id} style={item.id === selectedId && ring}>
          {renderItem(item)}
        </View>
      ))}
      <ShowMore paging={query} />
    </>
  );
}

interface QueuesProps {
  selected?: QueueItem;
  onOpen: (item: QueueItem) => void;
}

export function Queues({ selected, onOpen }: QueuesProps): ReactElement {
  const text = useText(agentText);
  const [queue, setQueue] = useState<QueueName>(selected?.queue ?? 'inquiries');
  const [view, setView] = useState<QueueView>(selected?.view === 'done' ? 'done' : 'waiting');
  const inquiries = useInquiryQueueInfiniteQuery(
    { query: { view } },
    { skip: queue !== 'inquiries' },
  );
  const reports = useReportQueueInfiniteQuery({ query: { view } }, { skip: queue !== 'reports' });
  const list = { view, selectedId: selected?.id };
  const open = (id: string): void => onOpen({ queue, id, view });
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
          {...list}
          query={inquiries}
          renderItem={(inquiry) => (
            <InquiryCard inquiry={inquiry} onPress={() => open(inquiry.id)} />
          )}
        />
      ) : (
        <QueueList
          {...list}
          query={reports}
          renderItem={(report) => (
            <ReportCard
              report={report}
              description={formatTime(report.createdAt)}
              onPress={() => open(report.id)}
            />
          )}
        />
      )}
    </>
  );
}
