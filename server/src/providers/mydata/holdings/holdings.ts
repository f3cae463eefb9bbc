import type { LinkConsent } from '@csf/contract/links/schemas';
import { z } from 'zod';
import type { Dues } from './bills';
import { cardLoanList } from './card-debt-replies';
import { hasFault, MyDataError } from '../faults';
import * as replies from './holding-replies';
import { pagesOf } from '../wire/paging';
import { date, flag, optional } from '../wire/scalars';
import type { DataCall, Session } from '../wire/session';
import { FIRST_STAMP, keep, keepIfWithheld, readStamped } from '../wire/stamped';
import type { DepositListing, Figures, Listing, LoanListing, Stamped } from '../types';

const MAX_LISTINGS = 1000;

const consentReply = z
  .object({
    is_scheduled: flag,
    end_date: date,
    is_consent_trans_memo: optional(flag),
    is_consent_merchant_name_regno: optional(flag),
  })
  .transform((reply): LinkConsent => ({
    endsOn: reply.end_date,
    backgroundSync: reply.is_scheduled,
    memos: reply.is_consent_trans_memo ?? false,
    merchantNames: reply.is_consent_merchant_name_regno ?? false,
  }));

export async function readConsent(session: Session): Promise<LinkConsent> {
  const reply = await session.call({ method: 'GET', path: 'consents' }, consentReply);
  if (!reply) throw new MyDataError('bad_reply', 'unchanged_without_timestamp');
  return reply.value;
}

async function readList(
  session: Session,
  path: string,
  schema: z.ZodType<Listing[]>,
  previous: Stamped<Listing[]> | undefined,
): Promise<Stamped<Listing[]>> {
  const firstPageFields = { search_timestamp: previous?.stamp ?? FIRST_STAMP };
  const byKey = new Map<string, Listing>();
  let stamp: string | undefined;
  try {
    for await (const page of pagesOf(session, { method: 'GET', path }, schema, firstPageFields)) {
      stamp ??= page.stamp ?? FIRST_STAMP;
      for (const listing of page.value) byKey.set(listing.key, listing);
      if (byKey.size > MAX_LISTINGS) throw new MyDataError('bad_reply', 'too_many_assets');
    }
  } catch (error) {
    return keepIfWithheld(error, previous);
  }
  return stamp === undefined ? keep(previous) : { value: [...byKey.values()], stamp };
}

export interface Lists {
  assets?: Stamped<Listing[]>;
  cardLoans?: Stamped<Listing[]>;
  dues?: Dues | undefined;
}

/** Makes the provider send the list in full next time. Until it does, the known one stands. */
export function markStale(lists: Lists): Lists {
  return { ...lists, assets: lists.assets && { ...lists.assets, stamp: FIRST_STAMP } };
}

async function readCardLoans(session: Session, previous: Lists): Promise<Lists['cardLoans']> {
  const call: DataCall = { method: 'GET', path: 'loans/long-term' };
  try {
    return await readStamped(session, call, cardLoanList, previous.cardLoans);
  } catch (error) {
    // An issuer of debit cards alone offers no loans, and a consent may leave them out.
    if (hasFault(error, 'not_consented', 'api_missing', 'asset_closed')) return undefined;
    throw error;
  }
}

/** What the member holds there. A list that has not changed comes back as it was given. */
export async function readLists(session: Session, previous: Lists): Promise<Lists> {
  switch (session.industry) {
    case 'bank':
      return { assets: await readList(session, 'accounts', replies.accountList, previous.assets) };
    case 'capital':
      return { assets: await readList(session, 'loans', replies.accountList, previous.assets) };
    case 'card':
      return {
        assets: await readList(session, 'cards', replies.cardList, previous.assets),
        cardLoans: await readCardLoans(session, previous),
      };
  }
}

export function accountCall(
  session: Session,
  listing: DepositListing | LoanListing,
  side: 'deposit' | 'loan',
  resource: 'basic' | 'detail' | 'transactions',
): DataCall {
  const family = session.industry === 'capital' ? 'loans' : `accounts/${side}`;
  const fields = { account_num: listing.number, seqno: listing.tranche };
  return { method: 'POST', path: `${family}/${resource}`, fields };
}

async function readDeposit(
  session: Session,
  listing: DepositListing,
  previous: Figures,
): Promise<Figures> {
  const basic = accountCall(session, listing, 'deposit', 'basic');
  const detail = accountCall(session, listing, 'deposit', 'detail');
  return {
    depositTerms: await readStamped(session, basic, replies.depositTerms, previous.depositTerms),
    depositBalance: await readStamped(
      session,
      detail,
      replies.depositBalance,
      previous.depositBalance,
    ),
  };
}

/** Terms that were stored before the paying account was read must be sent again in full. */
function ifWhole<Terms extends Stamped<{ paidFrom?: string | null }>>(
  terms: Terms | undefined,
): Terms | undefined {
  return terms && terms.value.paidFrom === undefined ? { ...terms, stamp: FIRST_STAMP } : terms;
}

async function readLoan(
  session: Session,
  listing: DepositListing | LoanListing,
  previous: Figures,
): Promise<Figures> {
  const basic = accountCall(session, listing, 'loan', 'basic');
  const detail = accountCall(session, listing, 'loan', 'detail');
  return {
    loanTerms: await readStamped(session, basic, replies.loanTerms, ifWhole(previous.loanTerms)),
    loanBalance: await readStamped(session, detail, replies.loanBalance, previous.loanBalance),
  };
}

/** A credit line opened after the consent, or just ended, leaves its account readable. */
async function readCreditLine(
  session: Session,
  listing: DepositListing,
  previous: Figures,
): Promise<Figures> {
  try {
    return await readLoan(session, listing, previous);
  } catch (error) {
    if (hasFault(error, 'not_consented', 'asset_closed')) return {};
    throw error;
  }
}

/** The terms and balance of one asset. An overdraft has those of a deposit and of a loan. */
export async function readFigures(
  session: Session,
  listing: Listing,
  previous: Figures,
): Promise<Figures> {
  switch (listing.type) {
    case 'deposit':
      return {
        ...(await readDeposit(session, listing, previous)),
        ...(listing.overdraft ? await readCreditLine(session, listing, previous) : {}),
      };
    case 'loan':
      return readLoan(session, listing, previous);
    case 'card_loan':
      return {
        loanTerms: { value: listing.terms, stamp: FIRST_STAMP },
        loanBalance: { value: listing.balance, stamp: FIRST_STAMP },
      };
    case 'card': {
      const call: DataCall = { method: 'GET', path: `cards/${listing.key}` };
      return {
        cardTerms: await readStamped(session, call, replies.cardTerms, ifWhole(previous.cardTerms)),
      };
    }
  }
}
