import type { BureauName } from '@csf/contract/credit/schemas';
import type { Change, Scenario } from '@csf/contract/plan/change';
import type { Points } from '@csf/contract/plan/schemas';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { ProviderError, readReply, sendToProvider } from '../../platform/provider-client';

const NOT_OFFERED = [404, 501];
const move = z.int().min(-1000).max(1000);
const range = z.object({ low: move, high: move }).refine(({ low, high }) => low <= high);
const whatIfReply = z.object({ bureau: z.string(), estimates: z.array(range.nullable()) });

function toWire(change: Change): object {
  if (change.kind === 'send_records') return { kind: change.kind, records: change.items };
  if (!('loan' in change)) return change;
  const { institutionName, principal, startDate } = change.loan;
  return { ...change, loan: { institution: institutionName, principal, start_date: startDate } };
}

/** The bureau's estimate for each scenario, in order. Null from a bureau that has no what-if. */
export async function askWhatIf(
  context: Context,
  { ci, bureau, scenarios }: { ci: string; bureau: BureauName; scenarios: Scenario[] },
  signal?: AbortSignal,
): Promise<(Points | null)[] | null> {
  const json = { ci, bureau, scenarios: scenarios.map((each) => ({ changes: each.map(toWire) })) };
  const call = { path: '/v1/what-ifs', party: `bureau:${bureau}`, json, signal } as const;
  const reply = await sendToProvider(context, 'bureau', call);
  if (NOT_OFFERED.includes(reply.status)) return null;
  if (reply.status !== 200) throw new ProviderError('bureau', 'refused', reply.status);
  const answer = readReply('bureau', reply, whatIfReply);
  if (answer.bureau !== bureau || answer.estimates.length !== scenarios.length) {
    throw new ProviderError('bureau', 'malformed');
  }
  return answer.estimates;
}
