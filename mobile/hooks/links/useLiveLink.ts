import type { LinkDetail } from '@csf/contract/links/schemas';
import { skipToken } from '@reduxjs/toolkit/query';
import type { QueryResult } from '@/components/base/States';
import { useLinkQuery } from '@/services/api/links';
import { usePolling } from '@/hooks/usePolling';

/** A link that keeps up with its running sync. Null asks nothing. */
export function useLiveLink(id: string | null): QueryResult<LinkDetail> & { data?: LinkDetail } {
  const query = useLinkQuery(id === null ? skipToken : { params: { id } });
  usePolling(query, 'sync', query.currentData?.syncing);
  return query;
}
