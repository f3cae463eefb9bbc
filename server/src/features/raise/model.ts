import type { BureauName, SnapshotCause } from '@csf/contract/credit/schemas';
import type { RaiseItem } from '@csf/contract/raise/items';
import type { RaiseStatus } from '@csf/contract/raise/outcomes';
import type { RecordedRaiseFacts } from '@csf/contract/raise/recorded-schemas';
import type { ItemProgress, RaiseRequest, ScoreMove } from '@csf/contract/raise/schemas';
import type { ScoredDecision } from '@csf/contract/raise/score-move';
import type { Attempt, Bonus } from '@csf/contract/raise/standing';
import type { RecordsApproval } from '../approvals/service';

/** One item of a request, on its way to the bureau and back. */
export interface Submission {
  /** The bureau knows it by this id too, and judges an id once. */
  id: string;
  progress: ItemProgress;
  decision: ScoredDecision | null;
  /** Only the job that carries this number may act on it. */
  turn: number;
  failingSince: string | null;
  /** When the member last woke it by looking. */
  watchedAt: string | null;
  /** True once the bureau is asked only now and then. */
  isResting: boolean;
}

export interface RequestContents {
  automatic: boolean;
  bureau: BureauName;
  /** Its evidence is emptied when the request ends. */
  consent: RecordsApproval;
  /** The member's last known score when they asked. */
  scoreSeen: number | null;
  submissions: Submission[];
  scoreMove: ScoreMove | null;
}

export interface StoredRequest extends RequestContents {
  id: string;
  memberId: string;
  status: RaiseStatus;
  createdAt: Date;
  finishedAt: Date | null;
}

export type SubmissionAddress = { memberId: string; requestId: string; submissionId: string };

export interface SubmissionInRequest {
  request: StoredRequest;
  submission: Submission;
}

export interface HeldBonus extends Bonus {
  requestId: string;
  /** True once the member has been told that it is about to lapse. */
  isNoticed: boolean;
}

export interface KeptRaise extends RecordedRaiseFacts {
  /** The last thing that the member was told of its bonus. */
  told: 'renewable' | 'lapsed' | null;
}

/** What outlasts a member's requests. */
export interface RaiseFile {
  attempts: Partial<Record<RaiseItem, Attempt>>;
  bonuses: Partial<Record<RaiseItem, HeldBonus>>;
  renewal: RecordsApproval | null;
  /** The raises that the member made at a bureau by themselves. */
  recorded: KeptRaise[];
  /** A snapshot that is still to be taken, and why. */
  owedSnapshot: SnapshotCause | null;
  /** The last day on which its lapses and renewals were seen to. */
  tendedOn: string | null;
}

export function toRaiseRequest(request: StoredRequest): RaiseRequest {
  const { id, memberId, status, automatic, bureau, consent, scoreMove } = request;
  const { approvalId, method, at, validUntil, disclosures } = consent;
  const progress = request.submissions.map((submission) => submission.progress);
  const points = progress.reduce((total, item) => total + item.points, 0);
  return {
    id,
    userId: memberId,
    items: progress.map(({ item }) => item),
    status,
    pointsGained: status === 'applied' ? points : null,
    automatic,
    consent: { approvalId, bureau, method, at, validUntil, disclosures },
    progress,
    scoreMove,
    createdAt: request.createdAt.toISOString(),
    finishedAt: request.finishedAt?.toISOString() ?? null,
  };
}
