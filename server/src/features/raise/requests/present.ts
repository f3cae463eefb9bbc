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

/** With those among `requests` that were sent along with it. */
export function toRaiseRequest(lead: StoredRequest, requests: StoredRequest[]): RaiseRequest {
  const { approvalId, bureaus, method, at, validUntil, disclosures } = lead.consent;
  const { bureau, ...result } = toResult(lead);
  return {
    ...result,
    id: lead.id,
    userId: lead.memberId,
    items: result.progress.map(({ item }) => item),
    automatic: lead.automatic,
    consent: { approvalId, bureau, bureaus, method, at, validUntil, disclosures },
    bureaus: [lead, ...requests.filter(({ leadId }) => leadId === lead.id)].map(toResult),
    createdAt: lead.createdAt.toISOString(),
  };
}
