import type { Bill, InstalmentPlan } from '@csf/contract/ledger/bills';
import { WON } from '@csf/contract/ledger/entries';
import { z } from 'zod';
import {
  amountOf,
  count,
  date,
  dayOfMonth,
  decimal,
  flag,
  listOf,
  moment,
  month,
  openDate,
  optional,
  rate,
  text,
} from './scalars';
import type { CardLoanListing, IssuedBill, Listing, NextPayments } from './types';

const INSTALMENT_PURCHASE = '02';
const REVOLVING_NAME = '리볼빙';
const CASH_ADVANCE_NAME = '현금서비스';

const won = decimal.transform((digits) => amountOf(digits));

const billRow = z
  .object({
    seqno: optional(text),
    charge_amt: won,
    charge_day: dayOfMonth,
    charge_month: month,
    paid_out_date: date,
  })
  .transform((row): IssuedBill => ({
    month: row.charge_month,
    tranche: row.seqno,
    billingDay: row.charge_day,
    dueDate: row.paid_out_date,
    amount: row.charge_amt,
  }));

export const billList = z
  .object({ bill_list: listOf(billRow) })
  .transform((reply) => reply.bill_list);

const billLine = z.object({
  paid_dtime: moment,
  paid_amt: won,
  merchant_name: optional(text),
  credit_fee_amt: optional(won),
  total_install_cnt: optional(count),
  cur_install_cnt: optional(count),
  prod_type: text,
});
export type BillLine = z.output<typeof billLine>;

export const billLines = z
  .object({ bill_detail_list: listOf(billLine) })
  .transform((reply) => reply.bill_detail_list);

/** Empty for a line that is not a purchase with months still to pay. */
export function asInstalmentPlan(line: BillLine): InstalmentPlan[] {
  const monthsLeft = (line.total_install_cnt ?? 0) - (line.cur_install_cnt ?? Infinity);
  if (line.prod_type !== INSTALMENT_PURCHASE || monthsLeft <= 0) return [];
  const monthly = line.paid_amt + (line.credit_fee_amt ?? 0);
  return [
    { boughtOn: line.paid_dtime.day, merchant: line.merchant_name ?? null, monthly, monthsLeft },
  ];
}

/** The first revision gives one amount, and a later one its parts. */
const paymentRow = z
  .object({
    pay_due_date: date,
    pay_amt: optional(won),
    lump_sum_amt: optional(won),
    monthly_amt: optional(won),
    loan_short_amt: optional(won),
    revolving_amt: optional(won),
    loan_long_amt: optional(won),
    etc_amt: optional(won),
  })
  .refine(({ pay_due_date: _, ...amounts }) => Object.values(amounts).some(Number.isInteger))
  .transform(({ pay_due_date: dueDate, pay_amt: total, ...parts }): Bill => ({
    dueDate,
    amount: total ?? Object.values(parts).reduce((sum: number, part) => sum + (part ?? 0), 0),
    forLoans: parts.loan_long_amt ?? 0,
    isIssued: false,
  }));

export const nextPayments = z
  .object({ is_revolving: flag, pay_list: listOf(paymentRow) })
  .transform((reply): NextPayments => ({ isRevolving: reply.is_revolving, due: reply.pay_list }));

function cardDebt(
  key: string,
  name: string,
  terms: Pick<CardLoanListing['terms'], 'openedOn' | 'maturesOn' | 'rate'>,
  balance: Omit<CardLoanListing['balance'], 'currency'>,
): CardLoanListing {
  const listed = { type: 'card_loan', key, name, number: '', consented: true } as const;
  return {
    ...listed,
    terms: { ...terms, isCreditLine: false },
    balance: { ...balance, currency: WON },
  };
}

/** An agreement that carries nothing over is no debt. The standard gives it no rate. */
export const revolvingList = z
  .object({ revolving_list: listOf(z.object({ req_date: date, remained_amt: won })) })
  .transform(({ revolving_list: rows }): Listing[] =>
    rows
      .map(({ req_date: openedOn, remained_amt: outstanding }, index) =>
        cardDebt(
          `revolving:${openedOn}:${index}`,
          REVOLVING_NAME,
          { openedOn, maturesOn: null, rate: null },
          { principal: outstanding, outstanding, nextDueDate: null },
        ),
      )
      .filter(({ balance }) => balance.outstanding > 0),
  );

const cashAdvanceRow = z.object({
  loan_dtime: moment,
  loan_amt: won,
  balance_amt: won,
  pay_due_date: openDate,
  int_rate: rate,
});

export const cashAdvanceList = z
  .object({ short_term_list: listOf(cashAdvanceRow) })
  .transform(({ short_term_list: rows }): Listing[] => {
    const twins = new Map<string, number>();
    return rows
      .map(({ loan_dtime: taken, loan_amt: principal, pay_due_date: due, ...row }) => {
        const key = ['cash_advance', taken.day, taken.time, principal].join(':');
        twins.set(key, (twins.get(key) ?? 0) + 1);
        return cardDebt(
          `${key}:${twins.get(key)}`,
          CASH_ADVANCE_NAME,
          { openedOn: taken.day, maturesOn: due, rate: row.int_rate },
          { principal, outstanding: row.balance_amt, nextDueDate: due },
        );
      })
      .filter(({ balance }) => balance.outstanding > 0);
  });
