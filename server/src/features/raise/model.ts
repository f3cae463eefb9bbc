import { type BureauName, bureauName, type SnapshotCause } from '@csf/contract/credit/schemas';
import type { RaiseItem } from '@csf/contract/raise/items';
import { isItemOpen, type RaiseStatus } from '@csf/contract/raise/outcomes';
import type { RecordedRaiseFacts } from '@csf/contract/raise/recorded-schemas';
import type { ItemProgress, ScoreMove } from '@csf/contract/raise/schemas';
import type { ScoredDecision } from '@csf/contract/raise/score-move';
import type { Attempt, Bonus } from '@csf/contract/raise/standing';
import type { Lane } from '../../platform/jobs/job';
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

/** What goes to one bureau. Each runs by itself, so that neither bureau holds up the other. */
export interface StoredRequest extends RequestContents {
  id: string;
  /** The one that it was sent along with, under whose id the member sees both. */
  leadId: string | null;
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
  /** As the member knows it: see `shownIdOf`. */
  requestId: string;
  /** True once the member has been told that it is about to lapse. */
  isNoticed: boolean;
}

export interface KeptRaise extends RecordedRaiseFacts {
  /** The last thing that the member was told of its bonus. */
  told: 'renewable' | 'lapsed' | null;
}

export interface OwedSnapshot {
  cause: SnapshotCause;
  /** The snapshot that was taken from the decision meanwhile. */
  completes?: string;
}

/** Where a member's records stand at one bureau. */
export interface BureauRecords {
  attempts: Partial<Record<RaiseItem, Attempt>>;
  bonuses: Partial<Record<RaiseItem, HeldBonus>>;
  owedSnapshot: OwedSnapshot | null;
}

/** What outlasts a member's requests. */
export interface RaiseFile {
  bureaus: Partial<Record<BureauName, BureauRecords>>;
  /** The first release's, which did not name their bureau. Gone once the member is upgraded. */
  unplaced?: BureauRecords;
  renewal: RecordsApproval | null;
  /** The raises that the member made at a bureau by themselves. */
  recorded: KeptRaise[];
  /** The last day on which its lapses and renewals were seen to. */
  tendedOn: string | null;
}

export function shownIdOf({ id, leadId }: StoredRequest): string {
  return leadId ?? id;
}

export function itemsUnderWay({ submissions }: StoredRequest): RaiseItem[] {
  return submissions.flatMap(({ progress }) => (isItemOpen(progress.status) ? progress.item : []));
}

/** Part of the file, so that changing it changes the file. */
export function recordsAt(file: RaiseFile, bureau: BureauName): BureauRecords {
  return (file.bureaus[bureau] ??= { attempts: {}, bonuses: {}, owedSnapshot: null });
}

export function bureausOn(file: RaiseFile): BureauName[] {
  return bureauName.options.filter((bureau) => bureau in file.bureaus);
}

/** Nobody waits for a renewal, until its member looks at it. */
export function laneOf({ automatic, submissions }: StoredRequest): Lane {
  return automatic && submissions.every(({ watchedAt }) => !watchedAt) ? 'background' : 'quick';
}
