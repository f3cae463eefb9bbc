import type { Home, OverdueLoan } from '@csf/contract/home/schemas';
import { findInstitutionByName } from '@csf/contract/institutions/directory';
import { isOverdue } from '@csf/contract/loans/overdue';
import type { Loan } from '@csf/contract/loans/schemas';
import { seoulDay } from '@csf/contract/time/seoul';
import { latenessOf } from '@csf/contract/upcoming/lateness';
import type { ReadCall } from '../../platform/http/call';
import { toUser } from '../../platform/members/member';
import { totalsOf } from '../accounts/service';
import { offeringOf } from '../config/service';
import { standingOf } from '../credit/service';
import { debtsOf } from '../debts/service';
import { noticesOf } from '../notices/service';
import { nextStepOf } from '../plan/service';
import { openRaiseOf } from '../raise/service';
import { shortfallsOf } from '../upcoming/service';

// The app's first script is too small to hold the directory or the holidays.
function asOverdue(loan: Loan, now: Date): OverdueLoan {
  const today = seoulDay(now);
  return {
    ...loan,
    institutionNameEn: findInstitutionByName(loan.institutionName)?.nameEn,
    lateness: latenessOf(loan.nextDueDate ?? today, today),
  };
}

export async function homeOf(call: ReadCall): Promise<Home> {
  const summaries = await call.summaries();
  const now = call.context.clock.now();
  return {
    ...(await offeringOf(call.context)),
    user: toUser(call.member),
    demoData: call.context.settings.STAGING,
    credit: standingOf(summaries),
    overdueLoans: debtsOf(summaries)
      .loans.filter(isOverdue)
      .map((loan) => asOverdue(loan, now)),
    shortfalls: shortfallsOf(summaries, now),
    assets: totalsOf(summaries),
    nextStep: await nextStepOf(call.context, summaries),
    openRaise: openRaiseOf(summaries),
    ...noticesOf(summaries),
  };
}
