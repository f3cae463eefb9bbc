import type { BureauResult, RaiseRequest } from '@csf/contract/raise/schemas';
import { sumOf } from '@csf/contract/sums';
import type { StoredRequest } from '../model';

function toResult({
  bureau,
  status,
  submissions,
  scoreMove,
  finishedAt,
}: StoredRequest): BureauResult {
  const progress = submissions.map((submission) => submission.progress);
  const points = sumOf(progress, (item) => item.points);
  return {
    bureau,
    status,
    pointsGained: status === 'applied' ? points : null,
    progress,
    scoreMove,
    finishedAt: finishedAt?.toISOString() ?? null,
  };
}

export function toRaiseRequest(lead: StoredRequest, others: StoredRequest[]): RaiseRequest {
  const { approvalId, bureaus, method, at, validUntil, disclosures } = lead.consent;
  const { bureau, ...result } = toResult(lead);
  return {
    ...result,
    id: lead.id,
    userId: lead.memberId,
    items: result.progress.map(({ item }) => item),
    automatic: lead.automatic,
    consent: { approvalId, bureau, bureaus, method, at, validUntil, disclosures },
    bureaus: [lead, ...others].map(toResult),
    createdAt: lead.createdAt.toISOString(),
  };
}
