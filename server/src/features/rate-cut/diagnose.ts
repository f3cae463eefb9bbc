import { isNegotiable } from '@csf/contract/loans/negotiable';
import type { Loan } from '@csf/contract/loans/schemas';
import { answerDeadline, diagnose } from '@csf/contract/rate-cut/diagnose';
import type { Diagnosis, DiagnosisRequest, ScoreMovement } from '@csf/contract/rate-cut/schemas';
import { startingScore } from '@csf/contract/rate-cut/starting-score';
import { seoulDay, seoulInstant } from '@csf/contract/time/seoul';
import { newId } from '../../platform/db/ids';
import { AppError, found } from '../../platform/errors';
import type { MemberCall, ReadCall } from '../../platform/http/call';
import {
  creditFileOf,
  heldLoansOf,
  latestSnapshot,
  loadOwnScores,
  leadingStandingOf,
} from '../credit/service';
import { insertDiagnosis } from './repository';

async function scoreSince(call: ReadCall, { startDate }: Loan): Promise<ScoreMovement> {
  const { context, member } = call;
  const summaries = await call.summaries();
  const { latest } = leadingStandingOf(summaries);
  if (!latest || !startDate) return { startScore: null, currentScore: latest?.score ?? null };

  const file = creditFileOf(summaries, latest.bureau);
  const snapshot = await latestSnapshot(
    context.db,
    member,
    latest.bureau,
    seoulInstant(startDate, '23:59:59.999'),
  );
  const own = (await loadOwnScores(context.db, member))
    .reverse()
    .map((each) => ({ ...each, fetchedAt: seoulInstant(each.date).toISOString() }));
  // The bureaus score on different scales, so only the present one's scores compare.
  const dated = [...own, ...(snapshot ? [snapshot] : [])].filter(
    ({ bureau }) => bureau === latest.bureau,
  );
  return {
    startScore: startingScore(startDate, file.latest ? file.history : [], dated),
    currentScore: latest.score,
  };
}

export async function runDiagnosis(
  call: MemberCall<Diagnosis>,
  { loanId, changes, incomeRisePercent }: DiagnosisRequest,
): Promise<Diagnosis> {
  const loans = heldLoansOf(call.context, await call.summaries());
  // An account's screen knows its loan by the account's id.
  const loan = found(loans.find(({ id, accountId }) => loanId === id || loanId === accountId));
  if (!isNegotiable(loan)) throw new AppError('loan_not_negotiable');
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
