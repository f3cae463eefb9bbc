import type { Freshness, Gap, SourceKind } from './schemas';

/** Where several sources list one thing, its date is put down to the first, which can renew it. */
const READIEST_FIRST: SourceKind[] = ['link', 'bureau', 'file', 'app', 'typed'];

export interface SourceDate {
  source: SourceKind;
  asOf: string;
}

/** Of a stored record that can no longer be opened. */
export const LOST: Gap = { kind: 'unread', linkId: null, institutionId: null };

function keyOf({ kind, linkId, institutionId }: Gap): string {
  return `${kind} ${linkId} ${institutionId}`;
}

export function datesOf({ sources, asOf, asOfBySource }: Freshness): SourceDate[] {
  const present = READIEST_FIRST.filter((source) => sources.includes(source));
  return present.flatMap((source, index) => {
    const date = asOfBySource ? asOfBySource[source] : index === 0 && asOf;
    return date ? { source, asOf: date } : [];
  });
}

export function withGaps(freshness: Freshness, gaps: readonly Gap[]): Freshness {
  return { ...freshness, gaps: [...freshness.gaps, ...gaps] };
}

/** A total is as old as its oldest part, and has the gaps of them all. */
export function combineFreshness(parts: readonly Freshness[]): Freshness {
  const gaps = parts.flatMap((part) => part.gaps);
  const sources = [...new Set(parts.flatMap((part) => part.sources))].sort();
  const asOfBySource: Freshness['asOfBySource'] = {};
  for (const { source, asOf } of parts.flatMap(datesOf)) {
    if (asOf <= (asOfBySource[source] ?? asOf)) asOfBySource[source] = asOf;
  }
  return {
    sources,
    asOf: parts.flatMap((part) => part.asOf ?? []).sort()[0] ?? null,
    ...(sources.length > 1 && { asOfBySource }),
    gaps: [...new Map(gaps.map((gap) => [keyOf(gap), gap])).values()],
  };
}
