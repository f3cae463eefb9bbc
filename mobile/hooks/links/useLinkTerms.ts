import { presentTerms } from '@csf/contract/links/present-terms';
import type { LinkTerms } from '@csf/contract/links/terms';
import { useState } from 'react';
import { useHoldingsQuery } from '@/services/api/accounts';
import { serverToday } from '@/services/clock';

/** The terms to sign. They start from those that these institutions already have. */
export function useLinkTerms(
  institutionIds: string[],
): [LinkTerms, (change: Partial<LinkTerms>) => void] {
  const [changes, setChanges] = useState<Partial<LinkTerms>>({});
  const links = useHoldingsQuery().currentData?.links ?? [];
  const earlier = links
    .filter((link) => institutionIds.includes(link.institutionId))
    .map((link) => link.consent);
  const terms = { ...presentTerms(earlier, serverToday()), ...changes };
  return [terms, (change) => setChanges({ ...changes, ...change })];
}
