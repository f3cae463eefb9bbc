import { isOverdue } from '@csf/contract/loans/overdue';
import type { Loan } from '@csf/contract/loans/schemas';
import { RAISE_ITEMS } from '@csf/contract/raise/items';
import { isItemOpen } from '@csf/contract/raise/outcomes';
import { planOf } from '@csf/contract/raise/plan';
import type { ItemStanding, PlanStep, RaiseOverview, Renewal } from '@csf/contract/raise/schemas';
import {
  helpfulItems,
  type LastCheck,
  pointsInForce,
  standingOf,
} from '@csf/contract/raise/standing';
import { seoulDay } from '@csf/contract/time/seoul';
import type { Context } from '../../platform/context';
import type { ReadCall } from '../../platform/http/call';
import type { Account } from '../../platform/members/member';
import { loadSummaries, type Summaries } from '../../platform/summaries';
import type { RecordsApproval } from '../approvals/service';
import { type CreditFile, creditFileOf } from '../credit/service';
import { debtsOf } from '../debts/service';
import { loadFile } from './bonuses/file';
import type { RaiseFile, StoredRequest } from './model';
import { findOpenRequest } from './requests/repository';
import { planPolicyOf } from './settings';

function lastCheckOf({ latest, unscored, loans }: CreditFile): LastCheck | null {
  const at = latest?.fetchedAt ?? unscored?.checkedAt;
  return at ? { at, score: latest?.score ?? null, overdue: loans.some(isOverdue) } : null;
}

export function standingsOf(
  file: RaiseFile,
  open: StoredRequest | undefined,
  credit: CreditFile,
  today: string,
): ItemStanding[] {
  const underWay = (open?.submissions ?? []).filter(({ progress }) => isItemOpen(progress.status));
  return RAISE_ITEMS.map((item) => {
    const history = {
      item,
      inProgress: underWay.some(({ progress }) => progress.item === item),
      lastAttempt: file.attempts[item] ?? null,
      bonus: file.bonuses[item] ?? null,
    };
    return standingOf(history, lastCheckOf(credit), today);
  });
}

export function toRenewal({ disclosures, validUntil }: RecordsApproval): Renewal {
  return { items: disclosures.map(({ item }) => item), approvedUntil: validUntil };
}

/** A linked bank may know of arrears that the last score check did not. */
function situationOf({ latest, unscored }: CreditFile, loans: Loan[]): RaiseOverview['situation'] {
  if (loans.some(isOverdue)) return 'overdue';
  if (!latest && !unscored) return 'unchecked';
  return unscored?.reason === 'no_history' ? 'unscored' : 'usual';
}

async function overviewFrom(
  context: Context,
  member: Account,
  summaries: Summaries,
): Promise<RaiseOverview> {
  const now = context.clock.now();
  const bureau = context.settings.BUREAU;
  const credit = creditFileOf(summaries);
  const { loans } = debtsOf(summaries);
  const file = await loadFile(context.db, member);
  const open = await findOpenRequest(context.db, member);
  const items = standingsOf(file, open, credit, seoulDay(now));
  const facts = {
    bureau: credit.latest?.bureau ?? bureau,
    score: credit.latest?.score ?? null,
    loans: credit.loans,
    cards: credit.cards,
    sendable: credit.loans.some(isOverdue) ? [] : helpfulItems(items),
  };
  return {
    bureau,
    situation: situationOf(credit, loans),
    items,
    openRequestId: open?.id ?? null,
    hasHistory: items.some(({ state }) => state !== 'never_sent'),
    pointsInForce: pointsInForce(items),
    renewal:
      file.renewal && new Date(file.renewal.validUntil) > now ? toRenewal(file.renewal) : null,
    plan: planOf(facts, planPolicyOf(context)),
    hasLoan: loans.length > 0,
  };
}

export async function raiseOverview(call: ReadCall): Promise<RaiseOverview> {
  return overviewFrom(call.context, call.member, await call.summaries());
}

/** What the member should do next, from their last score check. Call it outside a transaction. */
export async function planFor(context: Context, member: Account): Promise<PlanStep[]> {
  const { plan } = await overviewFrom(
    context,
    member,
    await loadSummaries(context, context.db, member),
  );
  return plan;
}
