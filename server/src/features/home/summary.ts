import type { Offering } from '@csf/contract/config/offering';
import { type Home, home, type OverdueLoan } from '@csf/contract/home/schemas';
import { findInstitutionByName } from '@csf/contract/institutions/directory';
import { isOverdue } from '@csf/contract/loans/overdue';
import type { Loan } from '@csf/contract/loans/schemas';
import type { User } from '@csf/contract/members/schemas';
import type { BankRates } from '@csf/contract/products/rules';
import { seoulDay } from '@csf/contract/time/seoul';
import { latenessOf } from '@csf/contract/upcoming/lateness';
import { toUser } from '../../platform/members/member';
import type { ReplySummary } from '../../platform/reply-summary';
import { totalsOf } from '../accounts/service';
import { offeringOf } from '../config/service';
import { heldLoansOf, standingOf } from '../credit/service';
import { noticesOf } from '../notices/service';
import { nextStepOf } from '../plan/service';
import { bankRatesOf } from '../products/service';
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

interface Given {
  offering: Offering;
  user: User;
  bankRates: BankRates | null;
}

export const homeSummary: ReplySummary<Given, Home> = {
  schema: home,
  given: async (context, member) => ({
    offering: await offeringOf(context),
    user: toUser(member),
    bankRates: await bankRatesOf(context),
  }),
  build: (context, { offering, user, bankRates }, summaries) => ({
    ...offering,
    user,
    demoData: context.settings.STAGING,
    credit: standingOf(summaries),
    // A stranger's arrears are not the member's to pay, and the next step tells of them.
    overdueLoans: heldLoansOf(context, summaries)
      .filter((loan) => isOverdue(loan) && !loan.dispute)
      .map((loan) => asOverdue(loan, context.clock.now())),
    shortfalls: shortfallsOf(summaries),
    assets: totalsOf(summaries),
    nextStep: nextStepOf(context, summaries, bankRates),
    openRaise: openRaiseOf(summaries),
    ...noticesOf(summaries),
  }),
};
