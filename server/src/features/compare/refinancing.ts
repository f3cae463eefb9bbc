import {
  averageFor,
  mayWaitUntil,
  obstacleTo,
  positionOf,
  typedOfferRate,
} from '@csf/contract/compare/refinance/position';
import type { OwnTermsInput, Refinancing } from '@csf/contract/compare/refinance/schemas';
import { isExpired } from '@csf/contract/compare/rules';
import type { Loan } from '@csf/contract/loans/schemas';
import type { BankRates } from '@csf/contract/products/rules';
import { seoulDay } from '@csf/contract/time/seoul';
import type { Context } from '../../platform/context';
import { AppError, found } from '../../platform/errors';
import type { MemberCall, ReadCall } from '../../platform/http/call';
import type { Summaries } from '../../platform/summaries';
import { heldLoansOf, standingOf } from '../credit/service';
import { debtsOf } from '../debts/service';
import { bankRatesOf } from '../products/service';
import { borrowerOf, changeBorrower } from './borrower';
import type { Borrower } from './tables';

export function requireOwnLoan(context: Context, summaries: Summaries, id: string): Loan {
  const loan = found(heldLoansOf(context, summaries).find((each) => each.id === id));
  if (loan.dispute) throw new AppError('loan_not_negotiable');
  return loan;
}

function refinancingOf(
  { clock }: Context,
  summaries: Summaries,
  loan: Loan,
  { profile, loans }: Borrower,
  bankRates: BankRates | null,
): Refinancing {
  const today = seoulDay(clock.now());
  const { terms = {}, quote } = loans[loan.id] ?? {};
  const position = positionOf(loan, terms, today);
  const isStanding = quote?.offers.some((offer) => !isExpired(offer, clock.now()));
  return {
    loan,
    ownTerms: { ...terms, offerRate: typedOfferRate(terms, today) },
    position,
    obstacle: obstacleTo(loan, debtsOf(summaries).loans),
    mayWaitUntil: position && mayWaitUntil(loan, position.feeRate, today),
    average: averageFor(bankRates, standingOf(summaries).latest?.score ?? null),
    profile,
    comparisonId: quote && isStanding ? quote.comparisonId : null,
  };
}

export async function readRefinancing(call: ReadCall, id: string): Promise<Refinancing> {
  const { context } = call;
  const summaries = await call.summaries();
  const loan = requireOwnLoan(context, summaries, id);
  return refinancingOf(context, summaries, loan, borrowerOf(summaries), await bankRatesOf(context));
}

export async function keepOwnTerms(
  call: MemberCall<Refinancing>,
  id: string,
  input: OwnTermsInput,
): Promise<Refinancing> {
  const { context } = call;
  const summaries = await call.summaries();
  const loan = requireOwnLoan(context, summaries, id);
  const bankRates = await bankRatesOf(context);
  const dated =
    input.offerRate === undefined ? {} : { offerTypedOn: seoulDay(context.clock.now()) };
  return call.commit(async (tx, member) => {
    const borrower = await changeBorrower(context, tx, member, ({ loans }) => {
      loans[id] = { ...loans[id], terms: { ...loans[id]?.terms, ...input, ...dated } };
    });
    return refinancingOf(context, summaries, loan, borrower, bankRates);
  });
}
