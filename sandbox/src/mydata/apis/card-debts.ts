import { businessDayOnOrAfter } from '@csf/contract/time/business-days';
import { z } from 'zod';
import { advanceDue, BILLING_DAY, billLines, billPaidOn, billTotal } from '../ledger/bills';
import { isOpen, type Card, type LoanAccount } from '../ledger/model';
import { readInput } from '../wire/requests';
import { monthField, wireDay, wireMoney, wireTime, type Fields } from '../wire/scalars';
import { ifChanged, type Api, type Call } from './call';
import { isCard, merchantFields } from './cards';
import { isLoan } from './loans';
import { pageOf, resultOf } from './paging';
import { monthWindow } from './windows';

function bills(call: Call): Fields {
  const cards = call.assets.filter(isCard);
  const charged = monthWindow(call)
    .map((month) => ({ month, total: billTotal(cards, month) }))
    .filter(({ total }) => total > 0);
  return pageOf(call, 'bill', () =>
    resultOf(charged, ({ month, total }) => ({
      charge_amt: total,
      charge_day: BILLING_DAY,
      charge_month: wireDay(month),
      paid_out_date: wireDay(billPaidOn(month)),
    })),
  );
}

function billDetail(call: Call): Fields {
  const month = readInput(z.object({ charge_month: monthField }), call.input).charge_month;
  const isIssued = month <= call.network.today().slice(0, 7);
  return pageOf(call, 'bill_detail', () => {
    const lines = isIssued ? billLines(call.assets.filter(isCard), month).reverse() : [];
    return resultOf(lines, ({ card, purchase, amount, instalment }) => ({
      card_id: card.id,
      paid_dtime: wireTime(purchase.at),
      paid_amt: wireMoney(amount),
      ...merchantFields(call, purchase),
      credit_fee_amt: 0,
      total_install_cnt: instalment && purchase.instalments,
      cur_install_cnt: instalment?.number,
      balance_amt: instalment?.left,
      prod_type: instalment ? '02' : '01',
    }));
  });
}

function revolvingCards(call: Call): Card[] {
  return call.assets.filter(isCard).filter(({ revolving }) => revolving !== undefined);
}

/** A card loan has a billing day of its own. */
function payments(call: Call): Fields {
  const today = call.network.today();
  const dueOn = billPaidOn(today.slice(0, 7));
  const total = billTotal(call.assets.filter(isCard), today.slice(0, 7));
  const bill =
    total > 0 && dueOn >= today ? [{ pay_due_date: wireDay(dueOn), pay_amt: total }] : [];
  const instalments = cardLoans(call).flatMap(({ nextDueOn, nextPayment }, index) => {
    if (nextPayment === undefined) return [];
    const day = wireDay(businessDayOnOrAfter(nextDueOn));
    return {
      seqno: index + 2,
      pay_due_date: day,
      pay_amt: nextPayment,
      loan_long_amt: nextPayment,
    };
  });
  const rows = [...bill, ...instalments];
  const isRevolving = revolvingCards(call).length > 0;
  return ifChanged(call, { is_revolving: isRevolving, pay_cnt: rows.length, pay_list: rows });
}

function revolvingAgreements(call: Call): Fields {
  const rows = revolvingCards(call).map(({ issuedOn, revolving }) => ({
    req_date: wireDay(issuedOn),
    min_pay_rate: 10,
    min_pay_amt: 50_000,
    remained_amt: revolving,
  }));
  return ifChanged(call, { revolving_cnt: rows.length, revolving_list: rows });
}

function cashAdvances(call: Call): Fields[] {
  const today = call.network.today();
  return call.assets
    .filter(isCard)
    .flatMap((card) => card.cashAdvances ?? [])
    .filter((advance) => advance.takenOn <= today && today <= advanceDue(advance).on)
    .map((advance) => ({
      loan_dtime: `${wireDay(advance.takenOn)}100000`,
      loan_amt: advance.amount,
      balance_amt: advance.amount,
      pay_due_date: wireDay(advanceDue(advance).on),
      int_rate: advance.rate,
    }));
}

function shortTermLoans(call: Call): Fields {
  const rows = cashAdvances(call);
  return ifChanged(call, { short_term_cnt: rows.length, short_term_list: rows });
}

function cardLoans(call: Call): LoanAccount[] {
  return call.assets.filter(isLoan).filter((loan) => isOpen(loan, call.now));
}

function longTermLoans(call: Call): Fields {
  const rows = cardLoans(call).map((loan) => ({
    loan_num: loan.number,
    loan_dtime: `${wireDay(loan.openedOn)}100000`,
    loan_name: loan.name,
    loan_amt: wireMoney(loan.principal),
    int_rate: loan.rate,
    exp_date: wireDay(loan.maturesOn),
    balance_amt: wireMoney(loan.outstanding),
    repay_method: loan.repayMethod,
    int_amt: wireMoney(Math.floor((loan.outstanding * loan.rate) / 1200)),
  }));
  return ifChanged(call, { long_term_cnt: rows.length, long_term_list: rows });
}

function get(path: string, scope: string, answer: Api['answer']): Api {
  return { method: 'GET', path, scope, answer };
}

export const CARD_DEBT_APIS: Api[] = [
  get('/bills', 'bill', bills),
  get('/bills/detail', 'bill', billDetail),
  get('/payments', 'bill', payments),
  get('/payments/revolving', 'bill', revolvingAgreements),
  get('/loans', 'loan', (call) =>
    ifChanged(call, {
      is_loan_short_term: cashAdvances(call).length > 0,
      is_loan_long_term: cardLoans(call).length > 0,
    }),
  ),
  get('/loans/short-term', 'loan', shortTermLoans),
  get('/loans/long-term', 'loan', longTermLoans),
];
