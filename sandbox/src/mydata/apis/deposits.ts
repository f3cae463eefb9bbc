import { balancesAt, WON, type Asset, type DepositAccount, type Entry } from '../ledger/model';
import { wireDay, wireMoney, type Fields } from '../wire/scalars';
import { askedAsset, ifChanged, type Api, type Call } from './call';
import { transactionTime } from './common';
import { pageOf, resultOf } from './paging';
import { dayWindow } from './windows';

function isDeposit(asset: Asset): asset is DepositAccount {
  return asset.kind === 'deposit';
}

/** The won is the currency that goes unnamed. */
function currencyCode(currency: string): string | undefined {
  return currency === WON ? undefined : currency;
}

function basic(call: Call): Fields {
  const account = askedAsset(call, isDeposit);
  const rows = Object.keys(account.opening).map((currency) => ({
    currency_code: currencyCode(currency),
    saving_method: account.savingMethod,
    issue_date: wireDay(account.openedOn),
    exp_date: account.maturesOn && wireDay(account.maturesOn),
    commit_amt: account.committedAmount,
    monthly_paid_in_amt: account.monthlyAmount,
  }));
  return ifChanged(call, { basic_cnt: rows.length, basic_list: rows });
}

function reportedBalance(call: Call, balance: number): number {
  return call.organisation.quirks.overdrawnBalance === 'zero' ? Math.max(balance, 0) : balance;
}

function detail(call: Call): Fields {
  const account = askedAsset(call, isDeposit);
  const lastPaid = account.entries.findLast((entry) => entry.at <= call.now && entry.instalment);
  const rows = Object.entries(balancesAt(account, call.now)).map(([currency, balance]) => ({
    currency_code: currencyCode(currency),
    balance_amt: wireMoney(reportedBalance(call, balance)),
    withdrawable_amt: wireMoney(account.maturesOn ? 0 : balance + (account.overdraft?.limit ?? 0)),
    offered_rate: account.rate,
    last_paid_in_cnt: lastPaid?.instalment,
  }));
  return ifChanged(call, { detail_cnt: rows.length, detail_list: rows });
}

function transactionRow(call: Call, entry: Entry): Fields {
  const direction = entry.amount < 0 ? '02' : '03';
  return {
    trans_dtime: transactionTime(call, entry.at),
    trans_no: call.organisation.quirks.datesOnly ? undefined : entry.number,
    trans_type: entry.instalment === 1 ? '01' : direction,
    trans_class: entry.channel,
    currency_code: currencyCode(entry.currency),
    trans_amt: wireMoney(Math.abs(entry.amount)),
    balance_amt: wireMoney(entry.balance),
    paid_in_cnt: entry.instalment,
    trans_memo: (call.grant.terms.memos && entry.memo) || undefined,
  };
}

function transactions(call: Call): Fields {
  const account = askedAsset(call, isDeposit);
  const inWindow = dayWindow(call);
  return pageOf(call, 'trans', (asOf) => {
    const entries = account.entries.filter(({ at }) => at <= asOf && inWindow(at)).reverse();
    return resultOf(entries, (entry) => transactionRow(call, entry));
  });
}

export const DEPOSIT_APIS: Api[] = Object.entries({ basic, detail, transactions }).map(
  ([name, answer]) => ({
    method: 'POST',
    path: `/accounts/deposit/${name}`,
    scope: 'deposit',
    answer,
  }),
);
