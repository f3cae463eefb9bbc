import { isOverdue } from '../loans/overdue';
import type { Loan, LoanKind } from '../loans/schemas';
import { addBusinessDays } from '../time/business-days';
import type { Caution, Reason, ScoreMovement, Verdict } from './schemas';

export const LIKELY_SCORE_RISE = 50;
export const LIKELY_INCOME_RISE_PERCENT = 10;
export const ANSWER_BUSINESS_DAYS = 10;

const OTHER_CHANGES = ['promotion', 'new_job', 'debt_down', 'assets_up'] as const;
export const CHANGES = ['income_up', 'score_up', ...OTHER_CHANGES] as const;
export type Change = (typeof CHANGES)[number];

/** The law leaves out loans whose rate does not depend on the borrower's credit. */
const EXCLUDED_KINDS: readonly LoanKind[] = ['policy', 'deposit_secured'];

const STRONG_REASONS: readonly Reason[] = ['score_rose_enough', 'income_rose_enough'];

export interface Circumstances extends ScoreMovement {
  loan: Pick<Loan, 'kind' | 'daysPastDue'>;
  changes: readonly Change[];
  incomeRisePercent: number | null;
}

function scoreGrounds({ startScore, currentScore, changes }: Circumstances): Reason[] {
  const rise = startScore === null || currentScore === null ? 0 : currentScore - startScore;
  if (rise >= LIKELY_SCORE_RISE) return ['score_rose_enough'];
  if (rise > 0) return ['score_rose'];
  // The member may have seen a rise at the other bureau, or before our history begins.
  return changes.includes('score_up') ? ['score_reported'] : [];
}

function incomeGrounds({ incomeRisePercent, changes }: Circumstances): Reason[] {
  if (incomeRisePercent === null) return changes.includes('income_up') ? ['income_rose'] : [];
  if (incomeRisePercent >= LIKELY_INCOME_RISE_PERCENT) return ['income_rose_enough'];
  return incomeRisePercent > 0 ? ['income_rose'] : [];
}

/** Why the score's history is no ground, when it is none. */
function scoreRemarks({ startScore, currentScore }: ScoreMovement): Reason[] {
  if (startScore === null || currentScore === null) return ['score_unknown'];
  return currentScore > startScore ? [] : ['score_not_higher'];
}

export function cautionsOf(loan: Circumstances['loan']): Caution[] {
  const cautions: Caution[] = [];
  if (isOverdue(loan)) cautions.push('overdue');
  if (EXCLUDED_KINDS.includes(loan.kind)) cautions.push('excluded_loan');
  return cautions;
}

export function diagnose(circumstances: Circumstances): Verdict {
  const grounds = [
    ...scoreGrounds(circumstances),
    ...incomeGrounds(circumstances),
    ...OTHER_CHANGES.filter((change) => circumstances.changes.includes(change)),
  ];
  const remarks = scoreRemarks(circumstances);
  const cautions = cautionsOf(circumstances.loan);
  if (grounds.length === 0) {
    return { result: 'unlikely', reasons: ['no_change', ...remarks], cautions };
  }
  const isStrong = grounds.some((ground) => STRONG_REASONS.includes(ground));
  return { result: isStrong ? 'likely' : 'possible', reasons: [...grounds, ...remarks], cautions };
}

/** The day of receipt is not counted. */
export function answerDeadline(requestedOn: string): string {
  return addBusinessDays(requestedOn, ANSWER_BUSINESS_DAYS);
}
