import type { BureauName } from '../bureau/factors';
import { defineTable, type Storage } from '../core/store';
import type { RecordKind } from '../records/document';

export type Result =
  | 'counted'
  | 'renewed'
  | 'already_counted'
  | 'at_top'
  | 'no_effect'
  | 'too_short'
  | 'late_payment'
  | 'overdue'
  | 'not_scorable';

export interface Decision {
  result: Result;
  points: number;
  bonus_points: number;
  score_before: number | null;
  score_after: number | null;
  valid_until: string | null;
  renewable_from: string | null;
  last_late_month: string | null;
  decided_at: string;
}

export interface Submission {
  id: string;
  /** One that was stored without it counts at both. */
  bureau?: BureauName;
  kind: RecordKind;
  /** How many times it arrived. Only the first arrival is judged. */
  deliveries: number;
  decision: Decision;
}

/** A person's whole file is one row, so that a submission and its bonus are stored together. */
const files = defineTable<Submission[]>('raising-submissions');
const owners = defineTable<string>('raising-submission-owners');

function submissionsOf(storage: Storage, ci: string): Submission[] {
  return files(storage).get(ci) ?? [];
}

export function submissionsAt(storage: Storage, ci: string, bureau: BureauName): Submission[] {
  return submissionsOf(storage, ci).filter((entry) => (entry.bureau ?? bureau) === bureau);
}

export function findSubmission(
  storage: Storage,
  id: string,
): { ci: string; submission: Submission } | null {
  const ci = owners(storage).get(id);
  if (ci === undefined) return null;
  const submission = submissionsOf(storage, ci).find((entry) => entry.id === id);
  return submission ? { ci, submission } : null;
}

export function saveSubmission(storage: Storage, ci: string, submission: Submission): void {
  const file = submissionsOf(storage, ci);
  const index = file.findIndex(({ id }) => id === submission.id);
  if (index < 0) owners(storage).set(submission.id, ci);
  files(storage).set(ci, index < 0 ? [...file, submission] : file.with(index, submission));
}
