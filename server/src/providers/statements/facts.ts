import type { AccountProduct } from '@csf/contract/accounts/schemas';
import type { AccountFacts, CardFacts } from '@csf/contract/ledger/holdings';

export type AccountForm = Pick<AccountFacts, 'kind' | 'product'>;

const PRODUCTS: [RegExp, AccountProduct][] = [
  [/청약/, 'housing_subscription'],
  [/26주/, 'weekly_savings'],
  [/적금|부금/, 'instalment_savings'],
  [/정기 ?예[금탁]/, 'time_deposit'],
  [/세이프박스|플러스박스|모으기|파킹/, 'parking'],
  [/저금통/, 'coin_box'],
  [/모임/, 'group'],
];
const SAVINGS: AccountProduct[] = ['housing_subscription', 'weekly_savings', 'instalment_savings'];

/** What an account's name says that it is. */
export function formOfName(name: string, otherwise: AccountProduct = 'checking'): AccountForm {
  const product = PRODUCTS.find(([pattern]) => pattern.test(name))?.[1] ?? otherwise;
  return { kind: SAVINGS.includes(product) ? 'savings' : 'deposit', product };
}

export function masked(ending: string | null): string {
  return ending ? `****${ending}` : '';
}

export function accountFacts(
  known: AccountForm & Pick<AccountFacts, 'name' | 'maskedNumber' | 'balance'>,
): AccountFacts {
  const unknown = { rate: null, openedOn: null, maturesOn: null, debt: null, instalments: null };
  const facts: AccountFacts = { type: 'account', foreignBalances: [], ...unknown, ...known };
  if (known.balance === null || known.balance >= 0) return facts;
  // As for a link whose bank gives no limit, what is drawn stands in for it.
  const owed = -known.balance;
  const debt = { principal: owed, outstanding: owed, nextDueDate: null };
  return { ...facts, kind: 'loan', product: 'overdraft', balance: owed, debt };
}

export function cardFacts(name: string, maskedNumber: string, isDebit: boolean): CardFacts {
  const kind = isDebit ? 'debit' : 'credit';
  return { type: 'card', kind, name, maskedNumber, openedOn: null, limit: null, used: null };
}
