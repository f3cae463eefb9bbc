import { quotedOffers } from '@csf/contract/compare/refinance/position';
import { isExpired } from '@csf/contract/compare/rules';
import type {
  CompareRequest,
  Comparison,
  ComparisonSummary,
  HandOff,
} from '@csf/contract/compare/schemas';
import type { Page, PageQuery } from '@csf/contract/route';
import { seoulDay } from '@csf/contract/time/seoul';
import type { Db } from '../../platform/db/database';
import { newId } from '../../platform/db/ids';
import { AppError, found } from '../../platform/errors';
import type { MemberCall, ReadCall } from '../../platform/http/call';
import { openHandOff } from '../../providers/lenders';
import { changeBorrower } from './borrower';
import { canvassLenders } from './canvass';
import { requireOwnLoan } from './refinancing';
import {
  countComparisons,
  findComparison,
  insertComparison,
  pageOfComparisons,
  removeComparison,
  type SavedComparison,
} from './repository';
import { compareSettings } from './settings';
import type { Borrower } from './tables';

function toComparison({ context, member }: ReadCall, saved: SavedComparison): Comparison {
  const now = context.clock.now();
  return {
    id: saved.id,
    userId: member.id,
    ...saved.outline,
    offers: saved.offers.map(({ reference: _reference, ...offer }) => ({
      ...offer,
      comparisonId: saved.id,
      expired: isExpired(offer, now),
    })),
    createdAt: saved.createdAt.toISOString(),
  };
}

async function requireRoom({ context, member }: ReadCall, db: Db): Promise<void> {
  const limit = context.read(compareSettings).SAVED_COMPARISONS_LIMIT;
  if ((await countComparisons(db, member)) >= limit) {
    throw new AppError('comparison_limit', { limit });
  }
}

function noteComparison(
  borrower: Borrower,
  { id, outline, offers, createdAt }: SavedComparison,
): void {
  const { income, employment, housing, loanId, amount } = outline;
  borrower.profile = { income, employment, housing };
  if (!loanId) return;
  const quote = {
    comparisonId: id,
    askedOn: seoulDay(createdAt),
    offers: quotedOffers(offers, amount),
  };
  borrower.loans[loanId] = { ...borrower.loans[loanId], quote };
}

export async function compareLoans(
  call: MemberCall<Comparison>,
  request: CompareRequest,
): Promise<Comparison> {
  if (request.loanId) requireOwnLoan(call.context, await call.summaries(), request.loanId);
  // Checked before lenders are troubled, and again under the member's lock.
  await requireRoom(call, call.context.db);
  const { offers, ...counts } = await canvassLenders(call, request);
  if (counts.lenders.silent === counts.lenders.asked) throw new AppError('no_lender_answered');

  return call.commit(async (tx, member) => {
    await requireRoom(call, tx);
    const outline = { ...request, ...counts };
    const saved = { id: newId(), outline, offers, createdAt: call.context.clock.now() };
    await insertComparison(tx, member, saved);
    await changeBorrower(call.context, tx, member, (borrower) => noteComparison(borrower, saved));
    return toComparison(call, saved);
  });
}

export async function listComparisons(
  call: ReadCall,
  query: PageQuery,
): Promise<Page<ComparisonSummary>> {
  const page = await pageOfComparisons(call.context, call.member, query);
  const items = page.items.map((saved) => {
    const { offers, ...summary } = toComparison(call, saved);
    return { ...summary, bestOffers: offers };
  });
  return { ...page, items };
}

export async function readComparison(call: ReadCall, id: string): Promise<Comparison> {
  return toComparison(call, found(await findComparison(call.context.db, call.member, id)));
}

export function deleteComparison(
  call: MemberCall<{ ok: true }>,
  id: string,
): Promise<{ ok: true }> {
  return call.commit(async (tx, member) => {
    found(await removeComparison(tx, member, id));
    await changeBorrower(call.context, tx, member, ({ loans }) => {
      for (const loan of Object.values(loans))
        if (loan.quote?.comparisonId === id) delete loan.quote;
    });
    return { ok: true };
  });
}

export async function handOff(
  { context, member, signal }: ReadCall,
  id: string,
  offerId: string,
): Promise<HandOff> {
  const { offers } = found(await findComparison(context.db, member, id));
  const offer = found(offers.find((entry) => entry.id === offerId));
  if (isExpired(offer, context.clock.now())) throw new AppError('offer_expired');
  const url = await openHandOff(context, offer.institutionId, offer.reference, signal);
  if (url === null) throw new AppError('offer_expired');
  return { url };
}
