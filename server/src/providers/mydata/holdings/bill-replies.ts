import type { Bill, InstalmentPlan } from '@csf/contract/ledger/bills';
import { sumOf } from '@csf/contract/sums';
import { z } from 'zod';
import {
  count,
  date,
  dayOfMonth,
  flag,
  listOf,
  moment,
  month,
  optional,
  text,
  won,
} from '../wire/scalars';
import type { IssuedBill, NextPayments } from '../types';

const INSTALMENT_PURCHASE = '02';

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
    amount: total ?? sumOf(Object.values(parts), (part) => part ?? 0),
    forLoans: parts.loan_long_amt ?? 0,
    isIssued: false,
  }));

export const nextPayments = z
  .object({ is_revolving: flag, pay_list: listOf(paymentRow) })
  .transform((reply): NextPayments => ({ isRevolving: reply.is_revolving, due: reply.pay_list }));
