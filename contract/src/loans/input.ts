import { z } from 'zod';
import type { ErrorCode } from '../errors';
import { typedAmount } from '../input/amount';
import { orBlank } from '../input/blank';
import { typedDay } from '../input/day';
import { typedLabel } from '../input/label';
import { cleanText } from '../input/text';
import { id } from '../route';
import { MAX_LOAN_NAME } from './errors';
import { loanKind, repaymentMethod } from './schemas';

const MAX_WON = 100_000_000_000;
const MAX_RATE = 100;
/** Unpaid interest can lift a balance past its principal: by this much in a year at the legal cap. */
const MAX_GROWTH = 1.2;

/** Percent a year, from `5.4`, `5,4`, `연 5.4%` or `5.4프로`. */
const typedRate = z.union([z.number(), z.string().max(30)]).transform((input, context) => {
  const match = /^(?:연 ?)?(\d+(?:\.\d*|,\d{1,2})?|\.\d+) ?(?:%|퍼센트|프로)?$/.exec(
    cleanText(String(input)),
  );
  const rate = Number(match?.[1]?.replace(',', '.'));
  if (rate <= MAX_RATE) return rate;
  context.addIssue({ code: 'custom', message: 'loan_rate_invalid' });
  return z.NEVER;
});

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
