import { describe, expect, it } from 'vitest';
import { readDues } from './bills';
import { faultOfResponseCode, MyDataError } from '../faults';
import { cardTerms, loanTerms } from './holding-replies';
import type { DataCall, Session } from '../wire/session';

// Written from the standard's field tables (§6.3), with invented values. The sandbox has no part in it.
const REPLIES: Record<string, object> = {
  bills: {
    bill_cnt: '2',
    bill_list: [
      {
        seqno: '1',
        charge_amt: '1690000',
        charge_day: '14',
        charge_month: '202703',
        paid_out_date: '20270315',
      },
      {
        seqno: '1',
        charge_amt: '-3000',
        charge_day: '14',
        charge_month: '202702',
        paid_out_date: '20270215',
      },
    ],
  },
  'bills/detail': {
    bill_detail_cnt: '3',
    bill_detail_list: [
      {
        card_id: 'a1',
        paid_dtime: '20270203',
        paid_amt: '-4500.000',
        credit_fee_amt: '0',
        prod_type: '01',
      },
      {
        card_id: 'a1',
        paid_dtime: '20261120135030',
        paid_amt: '200000.000',
        merchant_name: '한빛가구',
        credit_fee_amt: '7400',
        total_install_cnt: '6',
        cur_install_cnt: '4',
        balance_amt: '400000',
        prod_type: '02',
      },
      {
        card_id: 'a1',
        paid_dtime: '20261201',
        paid_amt: '50000',
        credit_fee_amt: '0',
        total_install_cnt: '3',
        cur_install_cnt: '3',
        balance_amt: '0',
        prod_type: '02',
      },
    ],
  },
  payments: {
    is_revolving: 'true',
    pay_cnt: '2',
    pay_list: [
      { seqno: '1', pay_due_date: '20270315', pay_amt: '1590000' },
      {
        seqno: '2',
        pay_due_date: '20270325',
        lump_sum_amt: '10000',
        monthly_amt: '0',
        loan_short_amt: '0',
        revolving_amt: '0',
        loan_long_amt: '95000',
        etc_amt: '500',
      },
    ],
  },
  'payments/revolving': {
    revolving_cnt: '2',
    revolving_list: [
      {
        req_date: '20260501',
        min_pay_rate: '10.000',
        min_pay_amt: '50000',
        agreed_pay_rate: '30',
        remained_amt: '830000',
      },
      { req_date: '20250101', min_pay_rate: '10', min_pay_amt: '50000', remained_amt: '0' },
    ],
  },
  'loans/short-term': {
    short_term_cnt: '1',
    short_term_list: [
      {
        loan_dtime: '20270302213000',
        loan_amt: '300000',
        balance_amt: '300000',
        pay_due_date: '20270414',
        int_rate: '18.900',
      },
    ],
  },
};

/** An issuer that answers as above, but refuses these paths with these codes. */
function issuer(refusals: Record<string, string> = {}): Session & { calls: DataCall[] } {
  const calls: DataCall[] = [];
  return {
    industry: 'card',
    reason: 'user-consent',
    calls,
    async call(call, schema) {
      calls.push(call);
      const code = refusals[call.path];
      if (code) throw new MyDataError(faultOfResponseCode(code), code);
      return { value: schema.parse(REPLIES[call.path]), nextPage: undefined, stamp: '0' };
    },
  };
}

describe("an issuer's replies, as the standard lays them out", () => {
  it('give bills, instalments, payments of either revision, revolving and cash advances', async () => {
    const session = issuer();
    const dues = await readDues(session, '2027-03-10', undefined);
    expect(session.calls.slice(0, 2).map(({ fields }) => fields)).toEqual([
      { from_month: '202701', to_month: '202703', limit: '500' },
      { charge_month: '202703', seqno: '1', limit: '500' },
    ]);
    expect(dues.bills).toMatchObject([
      { dueDate: '2027-03-15', amount: 1_690_000, billingDay: 14 },
      { dueDate: '2027-02-15', amount: -3_000 },
    ]);
    expect(dues.instalments).toEqual([
      { boughtOn: '2026-11-20', merchant: '한빛가구', monthly: 207_400, monthsLeft: 2 },
    ]);
    expect(dues.payments?.value.due).toMatchObject([
      { dueDate: '2027-03-15', amount: 1_590_000, forLoans: 0 },
      { dueDate: '2027-03-25', amount: 105_500, forLoans: 95_000 },
    ]);
    expect(dues.revolving?.value).toMatchObject([
      { name: '리볼빙', terms: { rate: null }, balance: { outstanding: 830_000 } },
    ]);
    expect(dues.cashAdvances?.value).toMatchObject([
      { terms: { rate: 18.9 }, balance: { outstanding: 300_000, nextDueDate: '2027-04-14' } },
    ]);
  });

  it("read a bill's lines once", async () => {
    const first = await readDues(issuer(), '2027-03-10', undefined);
    const again = await readDues(issuer({ 'bills/detail': '50001' }), '2027-03-17', first);
    expect(again.instalments).toHaveLength(1);
  });

  it('say so when the consent leaves bills out, and still give cash advances', async () => {
    const dues = await readDues(issuer({ bills: '40104' }), '2027-03-10', undefined);
    expect(dues).toMatchObject({ isConsented: false, bills: [], cashAdvances: { value: [{}] } });
    expect(dues.payments).toBeUndefined();
  });

  it('name the account that is debited', () => {
    const loan = {
      issue_date: '20260131',
      exp_date: '20310131',
      last_offered_rate: '2.31',
      repay_date: '31',
      repay_method: '05',
      repay_org_code: 'A1AAAD00',
      repay_account_num: '3333000011112',
      unredeemed_start: '202602',
      unredeemed_end: '202707',
    };
    expect(loanTerms.parse(loan)).toMatchObject({
      method: 'equal_payment',
      dueDay: 31,
      interestOnlyUntil: '2027-07',
      paidFrom: '3333000011112',
    });
    expect(cardTerms.parse({ issue_date: '20240105', annual_fee: '15000' }).paidFrom).toBeNull();
  });
});
