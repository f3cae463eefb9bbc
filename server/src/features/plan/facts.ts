import { RAISE_NEEDS } from '@csf/contract/config/offering';
import { ageOn } from '@csf/contract/input/birth-date';
import { debtOf, factsOfFile, type PlanFacts, withoutDisputed } from '@csf/contract/plan/facts';
import type { GoalFacts } from '@csf/contract/plan/goals/standing';
import { standingsOfOwn } from '@csf/contract/plan/own-records';
import { isLately } from '@csf/contract/plan/progress';
import type { BankRates } from '@csf/contract/products/rules';
import { seoulDay } from '@csf/contract/time/seoul';
import type { Context } from '../../platform/context';
import type { Account } from '../../platform/members/member';
import { isOffered } from '../../platform/offered';
import type { Summaries } from '../../platform/summaries';
import { totalsOf } from '../accounts/service';
import { borrowerOf } from '../compare/service';
import {
  type CreditFile,
  creditFileOf,
  disputesOf,
  heldCardsOf,
  heldLoansOf,
  leadingStandingOf,
  standingOf,
} from '../credit/service';
import { debtsOf } from '../debts/service';
import { bankRatesOf } from '../products/service';
import { raiseStandingsOf, recordedRaisesOf, renewalOf } from '../raise/service';
import { idleCashIn, unpaidIn } from '../upcoming/service';
import { policyOf } from './settings';
import { planningOf } from './summary';

function filedFactsOf(
  context: Context,
  summaries: Summaries,
  file: CreditFile,
  bankRates: BankRates | null,
): PlanFacts {
  const renewal = renewalOf(context, summaries);
  return factsOfFile(file, {
    now: context.clock.now(),
    policy: policyOf(context),
    records: isOffered(context, RAISE_NEEDS) ? raiseStandingsOf(context, summaries) : [],
    renewal: renewal && { items: renewal.items, until: seoulDay(renewal.approvedUntil) },
    bankRates,
  });
}

/** From the main bureau's file alone, which is all that an agent may see. */
export async function bureauFactsOf(context: Context, summaries: Summaries): Promise<PlanFacts> {
  return filedFactsOf(context, summaries, creditFileOf(summaries), await bankRatesOf(context));
}

/** From every source. It reads summaries alone, so that Home can afford it. */
export function factsFrom(
  context: Context,
  summaries: Summaries,
  bankRates: BankRates | null,
): PlanFacts {
  const file = creditFileOf(summaries);
  const filed = filedFactsOf(context, summaries, { ...file, loans: [] }, bankRates);
  const { today } = filed;
  const { latest, history } = leadingStandingOf(summaries);
  const { goal, done } = planningOf(summaries);
  const own = borrowerOf(summaries).loans;
  const facts = {
    ...filed,
    goal,
    score: latest && { bureau: latest.bureau, score: latest.score, asOf: latest.fetchedAt },
    hasLooked: filed.hasLooked || latest !== null,
    history: filed.score ? filed.history : history,
    loans: heldLoansOf(context, summaries).map((loan) =>
      debtOf(loan, file.loans, own[loan.id] ?? {}, today),
    ),
    cards: heldCardsOf(summaries),
    records: isOffered(context, RAISE_NEEDS)
      ? filed.records
      : standingsOfOwn(recordedRaisesOf(context, summaries), latest?.bureau ?? null, today),
    idleCash: idleCashIn(summaries),
    unpaid: unpaidIn(summaries),
    doneIds: done.filter(({ doneOn }) => isLately(doneOn, today)).map(({ id }) => id),
  };
  return withoutDisputed(facts, disputesOf(summaries));
}

export async function factsOf(context: Context, summaries: Summaries): Promise<PlanFacts> {
  return factsFrom(context, summaries, await bankRatesOf(context));
}

export function goalFactsOf(
  facts: PlanFacts,
  summaries: Summaries,
  { identity }: Account,
): GoalFacts {
  const totals = totalsOf(summaries);
  const scored = standingOf(summaries).bureaus.flatMap(({ latest }) => latest ?? []);
  return {
    ...facts,
    scores: Object.fromEntries(scored.map(({ bureau, score }) => [bureau, score])),
    age: identity && ageOn(identity.birthDate, facts.today),
    profile: borrowerOf(summaries).profile,
    netWorth: totals?.accountCount ? totals.netWorth : null,
    areDebtsKnown: debtsOf(summaries).freshness.asOf !== null,
  };
}
