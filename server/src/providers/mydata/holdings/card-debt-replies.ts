import { WON } from '@csf/contract/ledger/entries';
import { z } from 'zod';
import { methodOf, productName } from './holding-replies';
import { date, listOf, moment, openDate, optional, rate, text, won } from '../wire/scalars';
import type { CardLoanListing, Listing } from '../types';

const REVOLVING_NAME = '리볼빙';
const CASH_ADVANCE_NAME = '현금서비스';

function cardDebt(
  { key, name, number = '' }: { key: string; name: string; number?: string | undefined },
  terms: Omit<CardLoanListing['terms'], 'isCreditLine'>,
  balance: Omit<CardLoanListing['balance'], 'currency'>,
): CardLoanListing {
  return {
    type: 'card_loan',
    key,
    name,
    number,
    consented: true,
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
          { key: `revolving:${openedOn}:${index}`, name: REVOLVING_NAME },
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
          { key: `${key}:${twins.get(key)}`, name: CASH_ADVANCE_NAME },
          { openedOn: taken.day, maturesOn: due, rate: row.int_rate },
          { principal, outstanding: row.balance_amt, nextDueDate: due },
        );
      })
      .filter(({ balance }) => balance.outstanding > 0);
  });

const cardLoanRow = z
  .object({
    loan_dtime: moment,
    loan_cnt: optional(text),
    loan_num: optional(text),
    loan_name: productName,
    loan_amt: won,
    int_rate: rate,
    exp_date: openDate,
    balance_amt: won,
    repay_method: optional(text),
  })
  .transform(({ loan_dtime: taken, loan_num: number, ...row }) =>
    cardDebt(
      {
        key: ['card_loan', taken.day, taken.time, row.loan_cnt, number].join(':'),
        name: row.loan_name,
        number,
      },
      {
        openedOn: taken.day,
        maturesOn: row.exp_date,
        rate: row.int_rate,
        method: methodOf(row.repay_method),
      },
      { principal: row.loan_amt, outstanding: row.balance_amt, nextDueDate: null },
    ),
  );

export const cardLoanList = z
  .object({ long_term_list: listOf(cardLoanRow) })
  .transform((reply): Listing[] => reply.long_term_list);
