import { createHash } from 'node:crypto';
import type { Scenario } from '@csf/contract/plan/change';
import type { PlanFacts } from '@csf/contract/plan/facts';
import type { PointsOf } from '@csf/contract/plan/plan';
import type { EstimateState, Points } from '@csf/contract/plan/schemas';
import type { Context } from '../../platform/context';
import type { ReadCall } from '../../platform/http/call';
import { identityOf } from '../../platform/members/member';
import { ProviderError } from '../../platform/provider-client';
import { hasProvider } from '../../platform/provider-settings';
import type { Summaries } from '../../platform/summaries';
import { askWhatIf } from '../../providers/bureau/what-if';
import { creditFileOf } from '../credit/service';
import { planSettings } from './settings';
import { planningOf } from './summary';
import type { Estimates } from './tables';

function digestOf(value: unknown): string {
  return createHash('sha1').update(JSON.stringify(value)).digest('base64url').slice(0, 16);
}

/** Points are counted from a score that the bureau itself gave. */
export function canEstimate(context: Context, summaries: Summaries): boolean {
  return (
    hasProvider(context, 'bureau') &&
    creditFileOf(summaries).latest?.bureau === context.settings.BUREAU
  );
}

/** What the bureau has said of its file as it now stands, this month. */
export function keptEstimates(
  context: Context,
  summaries: Summaries,
  { today }: PlanFacts,
): Estimates {
  const { latest, loans, cards } = creditFileOf(summaries);
  const basis = digestOf([today.slice(0, 7), latest?.bureau, latest?.score, loans, cards]);
  const { estimates } = planningOf(summaries);
  return estimates?.basis === basis && canEstimate(context, summaries)
    ? estimates
    : { basis, points: {} };
}

export function pointsIn({ points }: Estimates): PointsOf {
  return (scenario) => points[digestOf(scenario)] ?? null;
}

export function unasked({ points }: Estimates, scenarios: Scenario[]): Scenario[] {
  return scenarios.filter((scenario) => !(digestOf(scenario) in points));
}

/** One answer a scenario, or null if the bureau failed or kept the member waiting. */
export async function askBureau(
  { context, member, signal }: ReadCall,
  scenarios: Scenario[],
): Promise<(Points | null)[] | null> {
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), context.read(planSettings).PLAN_BUREAU_WAIT_MS);
  const question = { ci: identityOf(member).ci, bureau: context.settings.BUREAU, scenarios };
  try {
    const answers = await askWhatIf(context, question, AbortSignal.any([signal, patience.signal]));
    return answers ?? scenarios.map(() => null);
  } catch (error) {
    if (error instanceof ProviderError) return null;
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

export function stateOf(answers: (Points | null)[] | null): EstimateState {
  if (!answers) return 'failed';
  return answers.some(Boolean) ? 'gave' : 'none';
}

/** The kept estimates for these scenarios, with the bureau's answers to the rest. */
export async function completeEstimates(
  call: ReadCall,
  facts: PlanFacts,
  scenarios: Scenario[],
): Promise<{ estimates: Estimates; state: EstimateState }> {
  const summaries = await call.summaries();
  const kept = keptEstimates(call.context, summaries, facts);
  if (!canEstimate(call.context, summaries)) return { estimates: kept, state: 'none' };
  const lacking = unasked(kept, scenarios);
  const answers = lacking.length > 0 ? await askBureau(call, lacking) : [];
  if (!answers) return { estimates: kept, state: 'failed' };
  const points = Object.fromEntries(
    scenarios.map((each) => [
      digestOf(each),
      answers[lacking.indexOf(each)] ?? pointsIn(kept)(each),
    ]),
  );
  return { estimates: { basis: kept.basis, points }, state: stateOf(Object.values(points)) };
}
