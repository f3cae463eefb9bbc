import { isNegotiable } from '@csf/contract/loans/negotiable';
import type { BureauName } from '@csf/contract/credit/schemas';
import { isOverdue } from '@csf/contract/loans/overdue';
import type { Loan } from '@csf/contract/loans/schemas';
import type { BureauStanding, RaiseOverview } from '@csf/contract/raise/schemas';
import { pointsInForce } from '@csf/contract/raise/standing';
import type { Context } from '../../platform/context';
import type { ReadCall } from '../../platform/http/call';
import type { Summaries } from '../../platform/summaries';
import { bureausOf } from '../../providers/bureau';
import { type CreditFile, creditFileOf, heldLoansOf } from '../credit/service';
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

export async function raiseOverview(call: ReadCall): Promise<Omit<RaiseOverview, 'plan'>> {
  const { context } = call;
  const summaries = await call.summaries();
  const credit = creditFileOf(summaries);
  const loans = heldLoansOf(context, summaries);
  const [bureau, ...others] = bureausOf(context);
  const main = bureauStandingOf(context, summaries, bureau);
  const bureaus = [main, ...others.map((other) => bureauStandingOf(context, summaries, other))];
  return {
    ...main,
    bureaus,
    situation: situationOf(credit, loans),
    hasHistory: bureaus.some(({ items }) => items.some(({ state }) => state !== 'never_sent')),
    renewal: renewalOf(context, summaries),
    hasLoan: loans.some(isNegotiable),
  };
}
