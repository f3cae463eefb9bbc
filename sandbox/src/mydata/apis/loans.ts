import { addDays, addMonths, seoulDay } from '@csf/contract/time/seoul';
import {
  balancesAt,
  WON,
  type Asset,
  type DepositAccount,
  type LoanAccount,
  type LoanEntry,
  type Overdraft,
} from '../ledger/model';
import { orgCodeOf } from '../organisations';
import { wireDay, wireMoney, type Fields } from '../wire/scalars';
import { askedAsset, ifChanged, type Api, type Call } from './call';
import { transactionTime } from './common';
import { pageOf, resultOf } from './paging';
import { dayWindow } from './windows';

const CREDIT_LINE = '08';

export function isLoan(asset: Asset): asset is LoanAccount {
  return asset.kind === 'loan';
}

/** An overdraft answers the loan calls under its deposit account's number, but has no loan rows. */
function isDebt(asset: Asset): asset is LoanAccount | (DepositAccount & { overdraft: Overdraft }) {
  return isLoan(asset) || (asset.kind === 'deposit' && asset.overdraft !== undefined);
}

function basic(call: Call): Fields {
  const debt = askedAsset(call, isDebt);
  if (debt.kind === 'deposit') {
    return ifChanged(call, {
      issue_date: wireDay(debt.overdraft.openedOn),
      exp_date: wireDay(debt.overdraft.endsOn),
      last_offered_rate: debt.overdraft.rate,
      repay_method: CREDIT_LINE,
    });
  }
  return ifChanged(call, {
    issue_date: wireDay(debt.openedOn),
    exp_date: wireDay(debt.maturesOn),
    last_offered_rate: debt.rate,
    repay_date: debt.dueDay ?? debt.nextDueOn.slice(8),
    repay_method: debt.repayMethod,
    repay_org_code: debt.paidFrom && orgCodeOf(debt.paidFrom.institutionId, 'bank').slice(2),
    repay_account_num: debt.paidFrom?.number,
  });
}

function detail(call: Call): Fields {
  const debt = askedAsset(call, isDebt);
  if (debt.kind === 'deposit') {
    const balance = balancesAt(debt, call.now)[WON] ?? 0;
    return ifChanged(call, {
      balance_amt: wireMoney(Math.max(-balance, 0)),
      loan_principal: wireMoney(debt.overdraft.limit),
    });
  }
  return ifChanged(call, {
    balance_amt: wireMoney(debt.outstanding),
    loan_principal: wireMoney(debt.principal),
    next_repay_date: wireDay(debt.nextDueOn),
  });
}

function transactionRow(call: Call, loan: LoanAccount, entry: LoanEntry): Fields {
  const day = seoulDay(new Date(entry.at));
  const interestRows = [
    { type: '01', amount: entry.interest },
    { type: '02', amount: entry.lateInterest ?? 0 },
  ]
    .filter(({ amount }) => amount > 0)
    .map(({ type, amount }) => ({
      int_start_date: wireDay(addMonths(day, -1)),
      int_end_date: wireDay(addDays(day, -1)),
      int_rate: loan.rate,
      applied_int_amt: wireMoney(amount),
      int_type: type,
    }));
  const interest = entry.interest + (entry.lateInterest ?? 0);
  return {
    trans_dtime: transactionTime(call, entry.at),
    trans_type: entry.kind === 'drawdown' ? '01' : '02',
    trans_amt: wireMoney(entry.principal + interest),
    balance_amt: wireMoney(entry.balance),
    principal_amt: wireMoney(entry.principal),
    int_amt: wireMoney(interest),
    int_cnt: interestRows.length,
    int_list: interestRows,
  };
}

function transactions(call: Call): Fields {
  const loan = askedAsset(call, isLoan);
  const inWindow = dayWindow(call, 'loan');
  return pageOf(call, 'trans', (asOf) => {
    const entries = loan.entries.filter(({ at }) => at <= asOf && inWindow(at)).reverse();
    return resultOf(entries, (entry) => transactionRow(call, loan, entry));
  });
}

/** Banks and capital companies serve the same three calls under different paths. */
export function loanApis(folder: string): Api[] {
  return Object.entries({ basic, detail, transactions }).map(([name, answer]) => ({
    method: 'POST',
    path: `${folder}/${name}`,
    scope: 'loan',
    answer,
  }));
}
