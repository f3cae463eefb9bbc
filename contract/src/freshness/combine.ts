import type { Freshness, Gap } from './schemas';

function keyOf({ kind, linkId, institutionId }: Gap): string {
  return `${kind} ${linkId} ${institutionId}`;
}

/** A total is as old as its oldest part, and has the gaps of them all. */
export function combineFreshness(parts: readonly Freshness[]): Freshness {
  const gaps = parts.flatMap((part) => part.gaps);
  return {
    sources: [...new Set(parts.flatMap((part) => part.sources))].sort(),
    asOf: parts.flatMap((part) => part.asOf ?? []).sort()[0] ?? null,
    gaps: [...new Map(gaps.map((gap) => [keyOf(gap), gap])).values()],
  };
}
