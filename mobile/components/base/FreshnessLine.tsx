import type { ReactElement } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { useText } from '@/hooks/useText';
import { Banner } from './Banner';
import { shownData, type QueryResult } from './States';
import { baseText } from './words';

/** Says so when what a page shows may be old, and how old. */
export function FreshnessLine({ query }: { query?: QueryResult }): ReactElement | null {
  const text = useText(baseText);
  const format = useFormat();
  const isOnline = useOnline();
  const savedAt = query && shownData(query) !== undefined ? query.fulfilledTimeStamp : undefined;
  const age =
    savedAt === undefined ? '' : ` · ${text.lastUpdated(format.dateTime(new Date(savedAt)))}`;

  if (!isOnline) return <Banner tone="neutral" icon="cloud-offline" message={text.offline + age} />;
  if (!query?.error || !age) return null;
  const retry = { label: text.retry, loading: query.isFetching, onPress: query.refetch };
  return <Banner tone="warning" message={text.notRefreshed + age} action={retry} />;
}
