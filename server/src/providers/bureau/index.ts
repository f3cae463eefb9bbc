import type { HeldCard } from '@csf/contract/cards/held-card';
import type { BureauName, MonthlyScore, ScoreReason, Unscored } from '@csf/contract/credit/schemas';
import { findInstitutionByName } from '@csf/contract/institutions/directory';
import type { BureauLoan } from '@csf/contract/loans/schemas';
import type { Context } from '../../platform/context';
import { askProvider, ProviderError } from '../../platform/provider-client';
import { inquiryReply } from './reply';

const HISTORY_MONTHS = 60;

/** The bureau's own id for a loan or a card, the same on every inquiry. */
interface Referenced {
  reference: string;
}

export interface BureauReport {
  bureau: BureauName;
  score: number | null;
  unscoredReason: Unscored['reason'] | null;
  /** Oldest first. */
  history: MonthlyScore[];
  reasons: ScoreReason[];
  loans: (Omit<BureauLoan, 'id'> & Referenced)[];
  cards: (Omit<HeldCard, 'id' | 'source'> & Referenced)[];
}

function toHolding(row: {
  reference: string;
  institution: string;
  product: string;
}): Referenced & Pick<BureauLoan, 'institutionId' | 'institutionName' | 'name'> {
  const known = findInstitutionByName(row.institution);
  return {
    reference: row.reference,
    institutionId: known?.id ?? null,
    institutionName: known?.name ?? row.institution,
    name: row.product,
  };
}

/** The bureaus that the operator asks, the main one first. */
export function bureausOf({ settings }: Context): [BureauName, ...BureauName[]] {
  const main = settings.BUREAU;
  return settings.BOTH_BUREAUS ? [main, main === 'KCB' ? 'NICE' : 'KCB'] : [main];
}

/** Reads a person's file without affecting their score. */
export async function softInquiry(
  context: Context,
  ci: string,
  signal?: AbortSignal,
  bureau = context.settings.BUREAU,
): Promise<BureauReport> {
  const call = {
    path: '/v1/soft-inquiries',
    party: `bureau:${bureau}`,
    json: { ci, bureau },
    signal,
  } as const;
  const reply = await askProvider(context, 'bureau', call, inquiryReply);
  // Another bureau's score would be graded by the wrong table.
  if (reply.bureau !== bureau) throw new ProviderError('bureau', 'malformed');

  return {
    bureau,
    score: reply.score,
    unscoredReason: reply.unscored_reason,
    history: reply.history
      .toSorted((one, other) => one.month.localeCompare(other.month))
      .slice(-HISTORY_MONTHS),
    reasons: reply.reasons,
    loans: reply.loans.map((loan) => ({
      ...toHolding(loan),
      kind: loan.kind,
      principal: loan.principal,
      outstanding: loan.outstanding,
      rate: loan.rate,
      startDate: loan.start_date,
      nextDueDate: loan.next_due_date,
      daysPastDue: loan.days_past_due,
    })),
    cards: reply.cards.map((card) => ({
      ...toHolding(card),
      kind: 'credit',
      limit: card.limit,
      used: card.used,
      openedOn: card.opened_on,
    })),
  };
}
