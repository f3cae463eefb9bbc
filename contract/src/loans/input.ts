import { z } from 'zod';
import type { ErrorCode } from '../errors';
import { typedAmount } from '../input/amount';
import { orBlank } from '../input/blank';
import { typedDay } from '../input/day';
import { typedLabel } from '../input/label';
import { typedRate } from '../input/rate';
import { id } from '../route';
import { MAX_LOAN_NAME } from './errors';
import { loanKind, repaymentMethod } from './schemas';

const MAX_WON = 100_000_000_000;
/** Unpaid interest can lift a balance past its principal: by this much in a year at the legal cap. */
const MAX_GROWTH = 1.2;

const fields = z.object({
  name: typedLabel(MAX_LOAN_NAME, 'loan_name_length'),
  kind: z.string().pipe(z.enum(loanKind.options, 'loan_kind_unknown')),
  /** For an overdraft, its limit. */
  principal: typedAmount({ min: 1, max: MAX_WON }),
  outstanding: typedAmount({ min: 0, max: MAX_WON }),
  rate: orBlank(typedRate),
  /** Not in the future. */
  startDate: typedDay,
  institutionId: orBlank(z.string().max(100)),
  /** A day that has passed says that the loan is overdue. */
  nextDueDate: orBlank(typedDay),
  maturityDate: orBlank(typedDay),
  method: orBlank(repaymentMethod),
  monthlyPayment: orBlank(typedAmount({ min: 0, max: MAX_WON })),
  /** The account that pays it. */
  accountId: orBlank(id),
});
export type LoanInput = z.output<typeof fields>;

function contradictionsIn(loan: LoanInput): [keyof LoanInput, ErrorCode][] {
  const { startDate, nextDueDate, maturityDate } = loan;
  const most = loan.principal * MAX_GROWTH;
  const checks: [isWrong: unknown, keyof LoanInput, ErrorCode][] = [
    [loan.outstanding > most, 'outstanding', 'loan_owes_too_much'],
    [(loan.monthlyPayment ?? 0) > most, 'monthlyPayment', 'loan_payment_too_large'],
    [maturityDate && maturityDate <= startDate, 'maturityDate', 'loan_date_before_start'],
    [nextDueDate && nextDueDate < startDate, 'nextDueDate', 'loan_date_before_start'],
    [
      nextDueDate && maturityDate && nextDueDate > maturityDate,
      'nextDueDate',
      'loan_due_after_maturity',
    ],
  ];
  return checks.filter(([isWrong]) => isWrong).map(([, field, code]) => [field, code]);
}

export const loanInput = fields.superRefine((loan, context) => {
  for (const [field, message] of contradictionsIn(loan)) {
    context.addIssue({ code: 'custom', path: [field], message });
  }
});
