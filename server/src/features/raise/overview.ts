import type { BureauName } from '@csf/contract/credit/schemas';
import { isOverdue } from '@csf/contract/loans/overdue';
import type { Loan } from '@csf/contract/loans/schemas';
import { planOf } from '@csf/contract/raise/plan';
import type { BureauStanding, PlanStep, RaiseOverview } from '@csf/contract/raise/schemas';
import { helpfulItems, pointsInForce } from '@csf/contract/raise/standing';
import type { Context } from '../../platform/context';
import type { ReadCall } from '../../platform/http/call';
import type { Account } from '../../platform/members/member';
import { loadSummaries, type Summaries } from '../../platform/summaries';
import { bureausOf } from '../../providers/bureau';
import { type CreditFile, creditFileOf } from '../credit/service';
import { debtsOf } from '../debts/service';
import { planPolicyOf } from './settings';
import { raiseStandingsOf, renewalOf } from './standings';
import { raisingOf } from './summary';

/** A linked bank may know of arrears that the last score check did not. */
function situationOf({ latest, unscored }: CreditFile, loans: Loan[]): RaiseOverview['situation'] {
  if (loans.some(isOverdue)) return 'overdue';
  if (!latest && !unscored) return 'unchecked';
  return unscored?.reason === 'no_history' ? 'unscored' : 'usual';
}

function bureauStandingOf(
  context: Context,
  summaries: Summaries,
  bureau: BureauName,
): BureauStanding {
  const items = raiseStandingsOf(context, summaries, bureau);
  const open = raisingOf(summaries).open.find((each) => each.bureau === bureau);
  return {
    bureau,
    items,
    openRequestId: open?.requestId ?? null,
    pointsInForce: pointsInForce(items),
  };
}

function overviewFrom(context: Context, summaries: Summaries): RaiseOverview {
  const credit = creditFileOf(summaries);
  const { loans } = debtsOf(summaries);
  const [bureau, ...others] = bureausOf(context);
  const main = bureauStandingOf(context, summaries, bureau);
  const bureaus = [main, ...others.map((other) => bureauStandingOf(context, summaries, other))];
  const facts = {
    bureau: credit.latest?.bureau ?? bureau,
    score: credit.latest?.score ?? null,
    loans: credit.loans,
    cards: credit.cards,
    sendable: credit.loans.some(isOverdue) ? [] : helpfulItems(main.items),
  };
  return {
    ...main,
    bureaus,
    situation: situationOf(credit, loans),
    hasHistory: bureaus.some(({ items }) => items.some(({ state }) => state !== 'never_sent')),
    renewal: renewalOf(context, summaries),
    plan: planOf(facts, planPolicyOf(context)),
    hasLoan: loans.length > 0,
  };
}

export async function raiseOverview(call: ReadCall): Promise<RaiseOverview> {
  return overviewFrom(call.context, await call.summaries());
}

/** What the member should do next, from their last score check. Call it outside a transaction. */
export async function planFor(context: Context, member: Account): Promise<PlanStep[]> {
  return overviewFrom(context, await loadSummaries(context, context.db, member)).plan;
}
