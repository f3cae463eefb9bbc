import {
  listedIdOf,
  reportWith,
  reportWithout,
  type TypedLoan,
  typedLoansIn,
} from '@csf/contract/debts/typed';
import { findInstitution } from '@csf/contract/institutions/directory';
import { MAX_TYPED_LOANS } from '@csf/contract/loans/errors';
import type { LoanInput } from '@csf/contract/loans/input';
import { isEditable, withComingDueDate } from '@csf/contract/loans/own-word';
import type { Loan, ManagedLoan } from '@csf/contract/loans/schemas';
import { seoulDay } from '@csf/contract/time/seoul';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { newId } from '../../platform/db/ids';
import { AppError, found } from '../../platform/errors';
import type { MemberCall, ReadCall } from '../../platform/http/call';
import type { Account } from '../../platform/members/member';
import { getAccount } from '../accounts/service';
import { findLoan, loadLoanReports, reportLoans } from '../debts/service';
import { asManaged } from './list';

async function checked(call: ReadCall, input: LoanInput): Promise<TypedLoan> {
  const { institutionId, accountId, ...facts } = input;
  const now = call.context.clock.now();
  if (facts.startDate > seoulDay(now)) throw new AppError('day_future', { field: 'startDate' });
  const lender = institutionId ? findInstitution(institutionId) : null;
  if (lender === undefined) throw new AppError('loan_lender_unknown', { field: 'institutionId' });
  return {
    ...facts,
    institutionId: lender?.id ?? null,
    institutionName: lender?.name ?? '',
    payingAccountId: accountId && (await getAccount(call, accountId)).id,
    asOf: now.toISOString(),
  };
}

async function editableLoan(context: Context, tx: Db, member: Account, id: string): Promise<Loan> {
  const loan = found(await findLoan(context, tx, member, id));
  if (!isEditable(loan)) throw new AppError('loan_not_editable');
  return loan;
}

async function save(
  context: Context,
  tx: Db,
  member: Account,
  id: string,
  loan: TypedLoan,
): Promise<ManagedLoan> {
  const report = reportWith(await loadLoanReports(tx, member), id, loan);
  await reportLoans(context, tx, member, report);
  const entryId = found(report.loans.at(-1)).id;
  const listedId = found(listedIdOf(await loadLoanReports(tx, member), entryId));
  const listed = found(await findLoan(context, tx, member, listedId));
  return asManaged(withComingDueDate(listed, seoulDay(context.clock.now())));
}

export async function addLoan(
  call: MemberCall<ManagedLoan>,
  input: LoanInput,
): Promise<ManagedLoan> {
  const loan = await checked(call, input);
  return call.commit(async (tx, member) => {
    const entries = typedLoansIn(await loadLoanReports(tx, member));
    const count = entries.filter(({ isClosed }) => !isClosed).length;
    if (count >= MAX_TYPED_LOANS) throw new AppError('too_many_loans');
    return save(call.context, tx, member, newId(), loan);
  });
}

export async function changeLoan(
  call: MemberCall<ManagedLoan>,
  id: string,
  input: LoanInput,
): Promise<ManagedLoan> {
  const loan = await checked(call, input);
  return call.commit(async (tx, member) => {
    await editableLoan(call.context, tx, member, id);
    return save(call.context, tx, member, id, loan);
  });
}

export function deleteLoan(call: MemberCall<{ ok: true }>, id: string): Promise<{ ok: true }> {
  const { context } = call;
  return call.commit(async (tx, member) => {
    await editableLoan(context, tx, member, id);
    const report = reportWithout(await loadLoanReports(tx, member), id, context.clock.now());
    await reportLoans(context, tx, member, report);
    return { ok: true };
  });
}
