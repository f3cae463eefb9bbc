import { DEFAULT_LINK_TERMS, type LinkTerms } from '@csf/contract/links/terms';
import { useState } from 'react';
import { useHoldingsQuery } from '@/services/api/accounts';

/** The terms to sign. Whatever the member refused one of these institutions before starts off. */
export function useLinkTerms(
  institutionIds: string[],
): [LinkTerms, (change: Partial<LinkTerms>) => void] {
  const [changes, setChanges] = useState<Partial<LinkTerms>>({});
  const links = useHoldingsQuery().currentData?.links ?? [];
  const earlier = links
    .filter((link) => institutionIds.includes(link.institutionId))
    .map((link) => link.consent);
  const terms = {
    years: DEFAULT_LINK_TERMS.years,
    backgroundSync: earlier.every((consent) => consent.backgroundSync),
    memos: earlier.every((consent) => consent.memos),
    merchantNames: earlier.every((consent) => consent.merchantNames),
    ...changes,
  };
  return [terms, (change) => setChanges({ ...changes, ...change })];
}
