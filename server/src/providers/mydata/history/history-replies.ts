import type { CardEvent } from '@csf/contract/ledger/card-events';
import { type Entry, WON } from '@csf/contract/ledger/entries';
import { z } from 'zod';
import {
  amountOf,
  count,
  currency,
  decimal,
  listOf,
  moment,
  optional,
  text,
} from '../wire/scalars';

const MIDNIGHT = '00:00:00';

interface Movement {
  type: Entry['type'];
  /** Whether the money came to the member. Where left out, the amount's own sign stands. */
  incoming?: boolean;
}

const DEPOSIT_MOVEMENTS: Partial<Record<string, Movement>> = {
  '01': { type: 'opening', incoming: true },
  '02': { type: 'withdrawal', incoming: false },
  '03': { type: 'deposit', incoming: true },
  '04': { type: 'correction', incoming: true },
  '05': { type: 'correction', incoming: false },
  '06': { type: 'correction', incoming: true },
  '07': { type: 'correction', incoming: false },
  '98': { type: 'other', incoming: true },
  '99': { type: 'other', incoming: false },
};

const LOAN_MOVEMENTS: Partial<Record<string, Movement>> = {
  '01': { type: 'drawdown', incoming: true },
  '02': { type: 'repayment', incoming: false },
  '03': { type: 'correction' },
};

const ledgerRow = z.object({
  trans_dtime: moment,
  trans_no: optional(text),
  trans_type: text,
  trans_class: optional(text),
  currency_code: currency,
  trans_amt: decimal,
  balance_amt: decimal,
  int_amt: optional(decimal),
  trans_memo: optional(text),
});

function signed(amount: number, incoming: boolean | undefined): number {
  if (incoming === undefined) return amount;
  return incoming ? Math.abs(amount) : 0 - Math.abs(amount);
}

function ledgerPage(movements: Partial<Record<string, Movement>>): z.ZodType<Entry[]> {
  return z.object({ trans_list: listOf(ledgerRow) }).transform((reply) =>
    reply.trans_list.map((row): Entry => {
      const { type, incoming } = movements[row.trans_type] ?? { type: 'other' };
      return {
        day: row.trans_dtime.day,
        time: row.trans_dtime.time,
        reference: row.trans_no,
        type,
        currency: row.currency_code ?? WON,
        amount: signed(amountOf(row.trans_amt, row.currency_code), incoming),
        balance: amountOf(row.balance_amt, row.currency_code),
        interest: row.int_amt === undefined ? undefined : amountOf(row.int_amt, row.currency_code),
        memo: row.trans_memo,
        channel: row.trans_class,
      };
    }),
  );
}

// A history has up to 200,000 rows, so its schemas are compiled.
export const depositPage = z.compile(ledgerPage(DEPOSIT_MOVEMENTS));
export const loanPage = z.compile(ledgerPage(LOAN_MOVEMENTS));

/** Every other status, such as a capture without approval, is money spent. */
const CARD_CHANGES: Partial<Record<string, CardEvent['type']>> = {
  '02': 'cancelled',
  '03': 'corrected',
};

const approvalRow = z.object({
  approved_num: optional(text),
  approved_dtime: moment,
  status: text,
  trans_dtime: optional(moment),
  merchant_name: optional(text),
  approved_amt: decimal,
  modified_amt: optional(decimal),
  total_install_cnt: optional(count),
  currency_code: currency,
  krw_amt: optional(decimal),
});

function toCardEvent(row: z.output<typeof approvalRow>): CardEvent {
  const happened = row.trans_dtime ?? row.approved_dtime;
  const sizeOf = (digits: string): number => Math.abs(amountOf(digits, row.currency_code));
  const type = CARD_CHANGES[row.status] ?? 'approved';
  const charged = amountOf(row.approved_amt, row.currency_code);
  return {
    day: happened.day,
    time: happened.time ?? MIDNIGHT,
    type,
    approvalNumber: row.approved_num ?? '',
    approvedOn: row.approved_dtime.day,
    approvedTime: row.approved_dtime.time ?? MIDNIGHT,
    currency: row.currency_code ?? WON,
    // Issuers differ on the sign of a change, but a negative approval is money back.
    amount: type === 'approved' ? charged : Math.abs(charged),
    correctedAmount: row.modified_amt === undefined ? undefined : sizeOf(row.modified_amt),
    wonAmount: row.krw_amt === undefined ? undefined : Math.abs(amountOf(row.krw_amt)),
    merchant: row.merchant_name,
    instalments: row.total_install_cnt,
  };
}

export const approvalPage: z.ZodType<CardEvent[]> = z.compile(
  z
    .object({ approved_list: listOf(approvalRow) })
    .transform((reply) => reply.approved_list.map(toCardEvent)),
);

export const overseasPage: z.ZodType<CardEvent[]> = approvalPage.transform((events) =>
  events.map((event): CardEvent => ({ ...event, isAbroad: true })),
);
