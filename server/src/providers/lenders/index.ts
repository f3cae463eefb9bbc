import {
  declineReason,
  type CompareRequest,
  type DeclineReason,
  type Offer,
} from '@csf/contract/compare/schemas';
import { institutionKind } from '@csf/contract/institutions/schemas';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { askProvider, ProviderError } from '../../platform/provider-client';
import { isPrivateChannel } from '../../platform/provider-settings';

const LARGEST_PANEL = 300;
const GONE = 410;

const lender = z.object({
  id: z.string().regex(/^[\w-]{1,100}$/),
  name: z.string().max(100),
  kind: institutionKind,
});
export type Lender = z.output<typeof lender>;

const panelReply = z.object({ lenders: z.array(lender).max(LARGEST_PANEL) });

const quoteReply = z.discriminatedUnion('decision', [
  z.object({ decision: z.literal('declined'), reason: declineReason.catch('other') }),
  z.object({
    decision: z.literal('approved'),
    offer: z.object({
      reference: z.string().max(1000),
      product: z.string().max(100),
      rate: z.number().min(0),
      limit: z.int().min(1),
      term_months: z.int().min(1).max(600),
      repayment: z.enum(['equal_payment', 'equal_principal', 'bullet']),
      expires_at: z.iso.datetime({ offset: true }),
    }),
  }),
]);

// The app opens this address, so a lender cannot name another scheme.
const handOffReply = z.object({ url: z.url({ protocol: /^https?$/ }).max(2000) });

export interface Quote extends Pick<
  Offer,
  'product' | 'rate' | 'limit' | 'termMonths' | 'repayment' | 'expiresAt'
> {
  /** What the lender knows this offer by. */
  reference: string;
}

export type Decision =
  { approved: true; quote: Quote } | { approved: false; reason: DeclineReason };

export async function listLenders(context: Context, signal: AbortSignal): Promise<Lender[]> {
  const call = { path: '/v1/lenders', signal };
  const { lenders } = await askProvider(context, 'lenders', call, panelReply);
  return [...new Map(lenders.map((entry) => [entry.id, entry])).values()];
}

/** The lender makes its own soft inquiry by the CI. It is sent no name or number. */
export async function askLender(
  context: Context,
  lenderId: string,
  application: CompareRequest & { ci: string },
  signal: AbortSignal,
): Promise<Decision> {
  const { ci, purpose, amount, income, employment, housing, termMonths } = application;
  const json = {
    ci,
    purpose,
    amount,
    annual_income: income,
    employment,
    housing,
    term_months: termMonths,
  };
  const path = `/v1/lenders/${lenderId}/quotes`;
  const party = `lenders:${lenderId}` as const;
  const reply = await askProvider(context, 'lenders', { path, party, json, signal }, quoteReply);
  if (reply.decision === 'declined') return { approved: false, reason: reply.reason };
  const { term_months, expires_at, ...offer } = reply.offer;
  const expiresAt = new Date(expires_at).toISOString();
  return { approved: true, quote: { ...offer, termMonths: term_months, expiresAt } };
}

/** The address of the lender's application page, or null when the lender has withdrawn the offer. */
export async function openHandOff(
  context: Context,
  lenderId: string,
  reference: string,
  signal: AbortSignal,
): Promise<string | null> {
  const path = `/v1/lenders/${lenderId}/hand-offs`;
  const json = { offer_reference: reference };
  const call = { path, party: `lenders:${lenderId}`, json, signal } as const;
  try {
    const { url } = await askProvider(context, 'lenders', call, handOffReply);
    // A demo that is shared with a phone is reached over the local network, without TLS.
    if (isPrivateChannel(url) || context.settings.STAGING) return url;
    throw new ProviderError('lenders', 'malformed');
  } catch (error) {
    if (error instanceof ProviderError && error.status === GONE) return null;
    throw error;
  }
}
