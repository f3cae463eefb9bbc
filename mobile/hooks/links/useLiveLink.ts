import type { LinkDetail } from '@csf/contract/links/schemas';
import { skipToken } from '@reduxjs/toolkit/query';
import type { QueryResult } from '@/components/base/States';
import { linksApi, useLinkQuery } from '@/services/api/links';
import { useSyncPolling } from '@/hooks/accounts/useSyncPolling';

/** A link that keeps up with its running sync. Null asks nothing. */
export function useLiveLink(id: string | null): QueryResult<LinkDetail> & { data?: LinkDetail } {
  const request = id === null ? skipToken : { params: { id } };
  const known = linksApi.endpoints.link.useQueryState(request);
  return useLinkQuery(request, useSyncPolling(known.currentData?.syncing && !known.isError));
}
