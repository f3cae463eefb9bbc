import type { Account, AccountProduct } from '@csf/contract/accounts/schemas';
import { type Money, WON } from '@csf/contract/ledger/entries';
import type { AccountFacts } from '@csf/contract/ledger/holdings';
import type { LoanKind } from '@csf/contract/loans/schemas';
import { totalOf } from '@csf/contract/sums';
import { daysBetween } from '@csf/contract/time/seoul';
import type {
  CardListing,
  DepositListing,
  Figures,
  Listing,
} from '../../../providers/mydata/types';
import { particularsOf } from '../banks';
import type { ProductRule } from '../banks/particulars';

export type AccountListing = Exclude<Listing, CardListing>;

export interface Described extends AccountFacts {
  /** How the debt, if there is one, is listed among the member's loans. */
  loan: { name: string; kind: LoanKind } | null;
}

const OVERDRAFT_NAME = '마이너스통장';
const NAMES_A_CREDIT_LINE = /대출|마이너스/;
const DAYS_A_MONTH = 365.25 / 12;

const PRODUCT_OF_FORM: Record<DepositListing['form'], AccountProduct> = {
  demand: 'checking',
  time: 'time_deposit',
  instalment: 'instalment_savings',
  other: 'other',
};

/** Keeps the last four characters, and at most a third of a long number's start. */
export function maskNumber(number: string): string {
  if (number.length <= 4) return '*'.repeat(number.length);
  const head = number.length >= 12 ? number.slice(0, 4) : '';
  return head + '*'.repeat(number.length - head.length - 4) + number.slice(-4);
}

function findRule(institutionId: string, listing: DepositListing): ProductRule | undefined {
  const name = listing.name.normalize('NFC').replace(/\s/g, '');
  return particularsOf(institutionId).products.find(
    (rule) => rule.name.test(name) || rule.number?.test(listing.number),
  );
}

function wonIn(balances: Money[]): number {
  return totalOf(balances.filter(({ currency }) => currency === WON));
}

function instalmentsOf(figures: Figures, rule: ProductRule | undefined): Account['instalments'] {
  const paid = figures.depositBalance?.value.instalmentsPaid ?? null;
  const { openedOn, maturesOn } = figures.depositTerms?.value ?? {};
  const months = openedOn && maturesOn ? daysBetween(openedOn, maturesOn) / DAYS_A_MONTH : 0;
  const total = rule?.instalments ?? Math.round(months);
  // A free plan takes any number of payments, so its count is no measure of progress.
  return paid === null || total <= 0 || paid > total ? null : { paid, total };
}

function describeDeposit(
  institutionId: string,
  listing: DepositListing,
  figures: Figures,
): Described {
  const rule = findRule(institutionId, listing);
  const balances = figures.depositBalance?.value.balances ?? [];
  const product = listing.foreign
    ? 'foreign_currency'
    : (rule?.product ?? PRODUCT_OF_FORM[listing.form]);
  const isSavings = listing.form === 'instalment' || product === 'weekly_savings';
  return {
    type: 'account',
    kind: isSavings ? 'savings' : 'deposit',
    product,
    name: listing.name,
    maskedNumber: maskNumber(listing.number),
    balance: figures.depositBalance ? wonIn(balances) : null,
    foreignBalances: balances.filter((money) => money.currency !== WON),
    rate: figures.depositBalance?.value.rate ?? null,
    openedOn: figures.depositTerms?.value.openedOn ?? null,
    maturesOn: figures.depositTerms?.value.maturesOn ?? null,
    debt: null,
    instalments: isSavings ? instalmentsOf(figures, rule) : null,
    loan: null,
  };
}

function overdraftName(institutionId: string, limit: number): string {
  const { emergencyLoan } = particularsOf(institutionId);
  return emergencyLoan && limit <= emergencyLoan.maxLimit ? emergencyLoan.name : OVERDRAFT_NAME;
}

/** A bank may show the drawn amount as a negative deposit, as a loan, or as both. It is one debt. */
function describeOverdraft(institutionId: string, deposit: Described, figures: Figures): Described {
  if (deposit.balance === null) return { ...deposit, product: 'overdraft' };
  const line = figures.loanBalance?.value;
  const outstanding = deposit.balance < 0 ? 0 - deposit.balance : (line?.outstanding ?? 0);
  const principal = line?.principal ?? outstanding;
  const isNamed = NAMES_A_CREDIT_LINE.test(deposit.name);
  const loanName = isNamed ? deposit.name : overdraftName(institutionId, principal);
  const isDrawn = outstanding > 0;
  return {
    ...deposit,
    kind: isDrawn ? 'loan' : 'deposit',
    product: 'overdraft',
    name: isNamed ? deposit.name : `${deposit.name} · ${loanName}`,
    balance: isDrawn ? outstanding : deposit.balance,
    rate: isDrawn ? (figures.loanTerms?.value.rate ?? null) : deposit.rate,
    maturesOn: figures.loanTerms?.value.maturesOn ?? null,
    debt: { principal, outstanding, nextDueDate: line?.nextDueDate ?? null },
    loan: { name: loanName, kind: 'overdraft' },
  };
}

function describeLoan(
  listing: Exclude<AccountListing, DepositListing>,
  figures: Figures,
): Described {
  const terms = figures.loanTerms?.value;
  const owed = figures.loanBalance?.value;
  const inWon = owed?.currency === WON ? owed : undefined;
  const listedKind = listing.type === 'loan' ? listing.loanKind : 'card_loan';
  return {
    type: 'account',
    kind: 'loan',
    product: terms?.isCreditLine ? 'overdraft' : 'loan',
    name: listing.name,
    maskedNumber: maskNumber(listing.number),
    balance: owed ? (inWon?.outstanding ?? 0) : null,
    foreignBalances: owed && !inWon ? [{ currency: owed.currency, amount: owed.outstanding }] : [],
    rate: terms?.rate ?? null,
    openedOn: terms?.openedOn ?? null,
    maturesOn: terms?.maturesOn ?? null,
    debt: inWon
      ? {
          principal: inWon.principal,
          outstanding: inWon.outstanding,
          nextDueDate: inWon.nextDueDate,
        }
      : null,
    instalments: null,
    loan: { name: listing.name, kind: terms?.isCreditLine ? 'overdraft' : listedKind },
  };
}

/** An account as its holder knows it, from what the institution last said. */
export function describeAccount(
  institutionId: string,
  listing: AccountListing,
  figures: Figures,
): Described {
  if (listing.type !== 'deposit') return describeLoan(listing, figures);
  const deposit = describeDeposit(institutionId, listing, figures);
  return listing.overdraft ? describeOverdraft(institutionId, deposit, figures) : deposit;
}
