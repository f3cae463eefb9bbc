import type { Home, OverdueLoan } from '@csf/contract/home/schemas';
import { findInstitutionByName } from '@csf/contract/institutions/directory';
import { isOverdue } from '@csf/contract/loans/overdue';
import type { Loan } from '@csf/contract/loans/schemas';
import type { ReadCall } from '../../platform/http/call';
import { toUser } from '../../platform/members/member';
import { totalsOf } from '../accounts/service';
import { offeringOf } from '../config/service';
import { standingOf } from '../credit/service';
import { debtsOf } from '../debts/service';
import { noticesOf } from '../notices/service';
import { nextStepOf } from '../plan/service';
import { openRaiseOf } from '../raise/service';

// The app's first script is too small to hold the directory.
function withEnglishName(loan: Loan): OverdueLoan {
  return { ...loan, institutionNameEn: findInstitutionByName(loan.institutionName)?.nameEn };
}

export async function homeOf(call: ReadCall): Promise<Home> {
  const summaries = await call.summaries();
  return {
    ...(await offeringOf(call.context)),
    user: toUser(call.member),
    demoData: call.context.settings.STAGING,
    credit: standingOf(summaries),
    overdueLoans: debtsOf(summaries).loans.filter(isOverdue).map(withEnglishName),
    assets: totalsOf(summaries),
    nextStep: await nextStepOf(call.context, summaries),
    openRaise: openRaiseOf(summaries),
    ...noticesOf(summaries),
  };
}
