import { businessDayOnOrAfter } from '@csf/contract/time/business-days';
import { addMonths } from '@csf/contract/time/seoul';
import { institutionName } from '../../life/institutions';
import type { LifeLoan, LoanKind, RepaymentMethod } from '../../life/life';
import { isUnpaidOn, loanOn, scheduleOf, type Instalment } from '../../life/loans';
import { at, type Books } from './books';
import { payerOf, WON, type DepositAccount, type LoanEntry } from './model';

const ACCOUNT_TYPES: Record<LoanKind, string> = {
  credit: '3100',
  overdraft: '1001',
  mortgage: '3220',
  jeonse: '3270',
  card_loan: '3100',
  auto: '3500',
  student: '3150',
  policy: '3240',
  deposit_secured: '3200',
};

const REPAY_METHODS: Record<RepaymentMethod, string> = {
  bullet: '01',
  equal_principal: '02',
  equal_payment: '04',
};

// A loan's standing changes with the day, so its rows are posted as the day begins.
const DAY_START = '00:00:00';
const LATE_INTEREST_SHARE = 0.02;

function repayment(loan: LifeLoan, instalment: Instalment): LoanEntry {
  const paidLateOn = loan.arrears.find((arrear) => isUnpaidOn(arrear, instalment.dueDate))?.until;
  return {
    at: at(paidLateOn ?? businessDayOnOrAfter(instalment.dueDate), DAY_START),
    kind: 'repayment',
    principal: instalment.principal,
    interest: instalment.interest,
    lateInterest: paidLateOn ? Math.ceil(instalment.interest * LATE_INTEREST_SHARE) : undefined,
    balance: instalment.balance,
  };
}

/** An overdraft is a current account that stays overdrawn by what the bureau reports. */
function addOverdraft(books: Books, loan: LifeLoan, main: DepositAccount, rows: LoanEntry[]): void {
  const start = at(books.firstDay, DAY_START);
  const drawnEarlier = loan.startDate < books.firstDay;
  const account = books.open({
    institutionId: loan.institutionId,
    number: loan.reference,
    name: loan.name,
    openedOn: loan.startDate,
    opening: { [WON]: drawnEarlier ? -loan.drawn : 0 },
    overdraft: {
      limit: loan.principal,
      rate: loan.rate,
      openedOn: loan.startDate,
      endsOn: addMonths(loan.startDate, loan.months),
    },
  });
  if (!drawnEarlier) {
    books.schedule(at(loan.startDate, DAY_START), (time) =>
      books.transfer(account, main, time, loan.drawn),
    );
  }
  for (const row of rows.filter((it) => it.at >= start)) {
    books.schedule(row.at, (time) => {
      books.post(account, time, row.interest + row.principal, books.person.name);
      books.post(account, time, -row.interest, '대출이자', { channel: '이자' });
      if (row.balance === 0) account.closedAt = time;
    });
  }
}

export function addLoan(books: Books, loan: LifeLoan, main: DepositAccount): void {
  if (loan.startDate > books.today) return;
  const standing = loanOn(loan, books.today);
  const repayments = standing.paid.map((instalment) => repayment(loan, instalment));
  const maturesOn = addMonths(loan.startDate, loan.months);

  // A loan in arrears is paid by hand from elsewhere, so the main account never depends on it.
  const isDebited = loan.arrears.every((arrear) => arrear.until !== null);
  if (isDebited) {
    const memo = `${institutionName(loan.institutionId)} ${loan.name}`;
    for (const row of repayments.filter((it) => it.at >= at(books.firstDay, DAY_START))) {
      const total = row.principal + row.interest + (row.lateInterest ?? 0);
      books.schedule(row.at, (time) =>
        books.post(main, time, -total, memo, { channel: '자동이체' }),
      );
    }
  }
  if (loan.kind === 'overdraft') {
    addOverdraft(books, loan, main, repayments);
    return;
  }

  const next = scheduleOf(loan)[standing.paid.length];
  const drawdown: LoanEntry = {
    at: at(loan.startDate, DAY_START),
    kind: 'drawdown',
    principal: loan.drawn,
    interest: 0,
    balance: loan.drawn,
  };
  books.assets.push({
    kind: 'loan',
    institutionId: loan.institutionId,
    number: loan.reference,
    name: loan.name,
    type: ACCOUNT_TYPES[loan.kind],
    openedOn: loan.startDate,
    rate: loan.rate,
    principal: loan.principal,
    outstanding: standing.outstanding,
    maturesOn,
    repayMethod: REPAY_METHODS[loan.method],
    nextDueOn: standing.nextDueDate ?? maturesOn,
    nextPayment: next && next.principal + next.interest,
    dueDay: loan.startDate.slice(8),
    paidFrom: isDebited ? payerOf(main) : undefined,
    closedAt: standing.open ? undefined : repayments.at(-1)?.at,
    entries: [drawdown, ...repayments],
  });
}
