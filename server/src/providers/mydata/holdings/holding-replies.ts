import { WON } from '@csf/contract/ledger/entries';
import type { LoanKind, RepaymentMethod } from '@csf/contract/loans/schemas';
import { z } from 'zod';
import {
  amountOf,
  count,
  currency,
  date,
  dayOfMonth,
  decimal,
  flag,
  listOf,
  month,
  openDate,
  optional,
  rate,
  text,
} from '../wire/scalars';
import type {
  CardListing,
  DepositBalance,
  DepositListing,
  DepositTerms,
  Listing,
  LoanBalance,
  LoanTerms,
} from '../types';

const DEPOSIT_FORMS: Partial<Record<string, DepositListing['form']>> = {
  '1001': 'demand',
  '1002': 'time',
  '1003': 'instalment',
};

const LOAN_KINDS: Partial<Record<string, LoanKind>> = {
  '3100': 'credit',
  '3150': 'student',
  '3170': 'jeonse',
  '3200': 'deposit_secured',
  '3220': 'mortgage',
  '3240': 'policy',
  '3245': 'mortgage',
  '3250': 'student',
  '3270': 'jeonse',
  '3271': 'jeonse',
  '3500': 'auto',
  '3510': 'auto',
};

/** 03 and 05 begin with months of interest alone. */
const METHODS: Partial<Record<string, RepaymentMethod>> = {
  '01': 'bullet',
  '02': 'equal_principal',
  '03': 'equal_principal',
  '04': 'equal_payment',
  '05': 'equal_payment',
};

export function methodOf(code = ''): RepaymentMethod | null {
  return METHODS[code] ?? null;
}

const OPERATING_LEASE = '3710';
const CREDIT_LINE = '08';
const CREDIT_CARD = '01';

export const productName = text.pipe(z.string().min(1).max(300));

const accountRow = z.object({
  account_num: text.pipe(z.string().min(1).max(20)),
  seqno: optional(text),
  is_consent: flag,
  prod_name: productName,
  account_type: text,
  is_foreign_deposit: optional(flag),
  is_minus: optional(flag),
});

/** Funds, trusts and operating leases are neither deposits nor debts, and are passed over. */
function toListings(row: z.output<typeof accountRow>): Listing[] {
  const listed = {
    key: `account:${row.account_num}:${row.seqno ?? ''}`,
    name: row.prod_name,
    number: row.account_num,
    tranche: row.seqno,
    consented: row.is_consent,
  };
  if (row.account_type.startsWith('1')) {
    const form = DEPOSIT_FORMS[row.account_type] ?? 'other';
    const foreign = row.is_foreign_deposit ?? false;
    return [{ ...listed, type: 'deposit', form, foreign, overdraft: row.is_minus ?? false }];
  }
  if (row.account_type.startsWith('3') && row.account_type !== OPERATING_LEASE) {
    return [{ ...listed, type: 'loan', loanKind: LOAN_KINDS[row.account_type] ?? 'other' }];
  }
  return [];
}

export const accountList = z
  .object({ account_list: listOf(accountRow) })
  .transform((reply) => reply.account_list.flatMap(toListings));

const cardRow = z
  .object({
    card_id: text.pipe(z.string().regex(/^[\w-]{1,64}$/)),
    card_num: text,
    is_consent: flag,
    card_name: productName,
    card_type: text,
  })
  .transform((row): CardListing => ({
    type: 'card',
    key: row.card_id,
    name: row.card_name,
    number: row.card_num,
    consented: row.is_consent,
    kind: row.card_type === CREDIT_CARD ? 'credit' : 'debit',
  }));

export const cardList = z
  .object({ card_list: listOf(cardRow) })
  .transform((reply): Listing[] => reply.card_list);

export const cardTerms = z
  .object({ issue_date: openDate, account_num: optional(text) })
  .transform((reply) => ({ openedOn: reply.issue_date, paidFrom: reply.account_num ?? null }));

export const depositTerms = z
  .object({ basic_list: listOf(z.object({ issue_date: openDate, exp_date: openDate })) })
  .transform(({ basic_list: [first] }): DepositTerms => ({
    openedOn: first?.issue_date ?? null,
    maturesOn: first?.exp_date ?? null,
  }));

const balanceRow = z.object({
  currency_code: currency,
  balance_amt: decimal,
  offered_rate: optional(rate),
  last_paid_in_cnt: optional(count),
});

export const depositBalance = z
  .object({ detail_list: listOf(balanceRow) })
  .transform(({ detail_list: rows }): DepositBalance => ({
    balances: rows.map((row) => ({
      currency: row.currency_code ?? WON,
      amount: amountOf(row.balance_amt, row.currency_code),
    })),
    rate: rows[0]?.offered_rate ?? null,
    instalmentsPaid: rows[0]?.last_paid_in_cnt ?? null,
  }));

export const loanTerms = z
  .object({
    issue_date: date,
    exp_date: openDate,
    last_offered_rate: rate,
    repay_method: text,
    repay_date: optional(dayOfMonth),
    repay_account_num: optional(text),
    // Some lenders send zeros where there is no such period.
    unredeemed_end: optional(month).catch(undefined),
  })
  .transform((reply): LoanTerms => ({
    openedOn: reply.issue_date,
    maturesOn: reply.exp_date,
    rate: reply.last_offered_rate,
    isCreditLine: reply.repay_method === CREDIT_LINE,
    method: methodOf(reply.repay_method),
    dueDay: reply.repay_date ?? null,
    interestOnlyUntil: reply.unredeemed_end ?? null,
    paidFrom: reply.repay_account_num ?? null,
  }));

export const loanBalance = z
  .object({
    currency_code: currency,
    balance_amt: decimal,
    loan_principal: decimal,
    next_repay_date: openDate,
  })
  .transform((reply): LoanBalance => ({
    currency: reply.currency_code ?? WON,
    principal: Math.abs(amountOf(reply.loan_principal, reply.currency_code)),
    // The standard fixes no sign for what is owed on an overdraft.
    outstanding: Math.abs(amountOf(reply.balance_amt, reply.currency_code)),
    nextDueDate: reply.next_repay_date,
  }));
