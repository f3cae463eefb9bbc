import { RECORD_MONTHS } from '@csf/contract/raise/disclosure';
import type { RaiseItem } from '@csf/contract/raise/items';
import type { Outcome } from '@csf/contract/raise/outcomes';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { ProviderError, readReply, sendToProvider } from '../../platform/provider-client';

const collection = z.discriminatedUnion('result', [
  z.object({
    result: z.literal('found'),
    months_found: z.int().min(0).nullable(),
    document: z.string().min(1),
  }),
  z.object({
    result: z.literal('none'),
    reason: z.enum(['dependant', 'not_enrolled', 'other_name', 'budget_carrier', 'no_income']),
  }),
]);
const consentRefusal = z.object({ code: z.literal('consent_refused') });

export type Collected =
  | { found: true; document: string; monthsFound: number | null }
  | { found: false; outcome: Outcome };

export async function collectRecord(
  context: Context,
  { ci, item, evidence }: { ci: string; item: RaiseItem; evidence: string },
  signal: AbortSignal,
): Promise<Collected> {
  const reply = await sendToProvider(context, 'records', {
    path: '/v1/collections',
    party: `records:${item}`,
    json: { ci, kind: item, months: RECORD_MONTHS, signed_consent: evidence },
    signal,
  });
  if (reply.status === 403) {
    // Any other 403, such as a wrong API key, is our fault and not the member's approval's.
    readReply('records', reply, consentRefusal);
    return { found: false, outcome: 'approval_refused' };
  }
  if (reply.status !== 200) throw new ProviderError('records', 'refused', reply.status);

  const answer = readReply('records', reply, collection);
  return answer.result === 'found'
    ? { found: true, document: answer.document, monthsFound: answer.months_found }
    : { found: false, outcome: answer.reason };
}
