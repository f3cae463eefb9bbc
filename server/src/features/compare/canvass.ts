import { loanCost } from '@csf/contract/compare/repayment';
import { byBestOffer, LEGAL_MAX_RATE } from '@csf/contract/compare/rules';
import type { CompareRequest, DeclineReason } from '@csf/contract/compare/schemas';
import { findInstitution } from '@csf/contract/institutions/directory';
import { newId } from '../../platform/db/ids';
import type { ReadCall } from '../../platform/http/call';
import { identityOf } from '../../platform/members/member';
import { ProviderError } from '../../platform/provider-client';
import {
  askLender,
  listLenders,
  type Decision,
  type Lender,
  type Quote,
} from '../../providers/lenders';
import { compareSettings } from './settings';
import type { Outline, StoredOffer } from './tables';

export type Canvass = Pick<Outline, 'lenders' | 'declines'> & { offers: StoredOffer[] };

interface Answer {
  lender: Lender;
  /** Null when the lender failed, made no sense or ran out of time. */
  decision: Decision | null;
}

function asSilence(error: unknown): null {
  if (error instanceof ProviderError) return null;
  throw error;
}

async function askEveryLender(call: ReadCall, request: CompareRequest): Promise<Answer[]> {
  const { context, member } = call;
  const application = { ...request, ci: identityOf(member).ci };
  const cutOff = new AbortController();
  const timer = setTimeout(() => cutOff.abort(), context.read(compareSettings).LENDER_WAIT_MS);
  const signal = AbortSignal.any([call.signal, cutOff.signal]);
  try {
    const lenders = await listLenders(context, signal);
    return await Promise.all(
      lenders.map(async (lender) => ({
        lender,
        decision: await askLender(context, lender.id, application, signal).catch(asSilence),
      })),
    );
  } finally {
    clearTimeout(timer);
  }
}

function toOffer(lender: Lender, quote: Quote, amount: number): StoredOffer {
  const principal = Math.min(amount, quote.limit);
  const { monthlyPayment, totalInterest } = loanCost({ ...quote, principal });
  const known = findInstitution(lender.id);
  return {
    id: newId(),
    institutionId: lender.id,
    institutionName: known?.name ?? lender.name,
    institutionNameEn: known?.nameEn ?? null,
    institutionKind: lender.kind,
    ...quote,
    principal,
    monthlyPayment,
    totalInterest,
  };
}

function tally(reasons: DeclineReason[]): Outline['declines'] {
  return [...new Set(reasons)]
    .map((reason) => ({ reason, count: reasons.filter((given) => given === reason).length }))
    .sort((first, second) => second.count - first.count);
}

/** Asks all lenders side by side, and waits for the slowest or for the cut-off. */
export async function canvassLenders(call: ReadCall, request: CompareRequest): Promise<Canvass> {
  const answers = await askEveryLender(call, request);
  const offers: StoredOffer[] = [];
  const reasons: DeclineReason[] = [];
  for (const { lender, decision } of answers) {
    if (decision === null) continue;
    if (!decision.approved) reasons.push(decision.reason);
    else if (decision.quote.rate > LEGAL_MAX_RATE) reasons.push('above_legal_rate');
    else offers.push(toOffer(lender, decision.quote, request.amount));
  }
  return {
    offers: offers.sort(byBestOffer),
    declines: tally(reasons),
    lenders: {
      asked: answers.length,
      offered: offers.length,
      declined: reasons.length,
      silent: answers.length - offers.length - reasons.length,
    },
  };
}
