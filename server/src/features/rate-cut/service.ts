import type { Loan } from '@csf/contract/loans/schemas';
import { answerDeadline, diagnose } from '@csf/contract/rate-cut/diagnose';
import type { Diagnosis, DiagnosisRequest, ScoreMovement } from '@csf/contract/rate-cut/schemas';
import { startingScore } from '@csf/contract/rate-cut/starting-score';
import { seoulDay, seoulInstant } from '@csf/contract/time/seoul';
import { newId } from '../../platform/db/ids';
import { found } from '../../platform/errors';
import type { MemberCall, ReadCall } from '../../platform/http/call';
import { creditFileOf, latestSnapshot } from '../credit/service';
import { loansOf } from '../loans/service';
import { insertDiagnosis } from './repository';

async function scoreSince(call: ReadCall, { startDate }: Loan): Promise<ScoreMovement> {
  const { latest, history } = creditFileOf(await call.summaries());
  const endOfDay = seoulInstant(startDate, '23:59:59.999');
  const snapshot = await latestSnapshot(call.context.db, call.member, endOfDay);
  // The bureaus score on different scales, so only the present one's snapshots compare.
  const snapshots = snapshot && snapshot.bureau === latest?.bureau ? [snapshot] : [];
  return {
    startScore: startingScore(startDate, history, snapshots),
    currentScore: latest?.score ?? null,
  };
}

export async function runDiagnosis(
  call: MemberCall<Diagnosis>,
  { loanId, changes, incomeRisePercent }: DiagnosisRequest,
): Promise<Diagnosis> {
  const loans = loansOf(await call.summaries());
  // A linked loan is known by its account's id until the bureau first reports it.
  const loan = found(loans.find(({ id, accountId }) => loanId === id || loanId === accountId));
  const facts = {
    changes: [...new Set(changes)],
    incomeRisePercent: incomeRisePercent ?? null,
    ...(await scoreSince(call, loan)),
  };
  const now = call.context.clock.now();
  const diagnosis = {
    id: newId(),
    userId: call.member.id,
    loanId: loan.id,
    loanName: loan.name,
    institutionName: loan.institutionName,
    ...facts,
    ...diagnose({ ...facts, loan }),
    answerBy: answerDeadline(seoulDay(now)),
    createdAt: now.toISOString(),
  };
  return call.commit(async (tx, member) => {
    await insertDiagnosis(tx, member, diagnosis);
    return diagnosis;
  });
}
