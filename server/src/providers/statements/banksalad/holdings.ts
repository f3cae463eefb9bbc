import type { Entry } from '@csf/contract/ledger/entries';
import { wordOf } from '../cells/text';
import { type AccountForm, accountFacts, cardFacts, formOfName } from '../facts';
import { institutionNamed, institutionOfProduct } from '../institutions';
import { newestFirst } from '../order';
import type { StatementHolding, StatementLoan } from '../types';
import { keyMaker } from './keys';
import type { Asset } from './overview';
import type { Payment } from './transactions';

type Holding = Omit<StatementHolding, 'covered'>;

const NAMES_A_CARD = /카드|card|체크/i;
const NAMES_AN_ACCOUNT =
  /통장|예금|예탁금|적금|저축|계좌|대출|박스|머니|페이|포인트|현금|기타|CMA/i;

function formOf({ group, name }: Asset): AccountForm {
  if (/입출금/.test(group)) return formOfName(name);
  if (/저축/.test(group))
    return formOfName(name, /예금/.test(name) ? 'time_deposit' : 'instalment_savings');
  if (/투자|신탁|연금/.test(group)) return { kind: 'investment', product: 'other' };
  return { kind: /부동산/.test(group) ? 'property' : 'other', product: 'other' };
}

function holdingOfAsset(asset: Asset, key: string, loans: StatementLoan[]): Holding {
  const { name, amount, company } = asset;
  const form = formOf(asset);
  const isBanked = form.kind === 'deposit' || form.kind === 'savings';
  const byName = isBanked ? institutionOfProduct(name, 'bank') : null;
  // A drawn overdraft may be listed among the loans as well.
  const isOwedAsLoan = amount < 0 && loans.some(({ outstanding }) => outstanding === -amount);
  const held: AccountForm = isOwedAsLoan ? { ...form, product: 'overdraft' } : form;
  return {
    key,
    institutionId: company ? institutionNamed(company) : byName,
    last4: null,
    facts: accountFacts({ ...held, name, maskedNumber: '', balance: isOwedAsLoan ? 0 : amount }),
    entries: [],
  };
}

/** Many cards, such as taptap O, are known only by all their rows being purchases. */
function isCard(name: string, entries: Entry[]): boolean {
  if (NAMES_A_CARD.test(name)) return true;
  return !NAMES_AN_ACCOUNT.test(name) && entries.every(({ purpose }) => purpose === 'purchase');
}

function holdingOfMethod(name: string, entries: Entry[], isAsset: boolean): Holding {
  const holds = !isAsset && isCard(name, entries) ? 'card' : 'bank';
  return {
    key: `banksalad:method:${wordOf(name)}`,
    institutionId: institutionOfProduct(name, holds),
    last4: null,
    facts:
      holds === 'card'
        ? cardFacts(name, '', name.includes('체크'))
        : accountFacts({ ...formOfName(name), name, maskedNumber: '', balance: null }),
    entries,
  };
}

function byMethod(payments: Payment[]): Map<string, { name: string; entries: Entry[] }> {
  const words = new Map<string, string>();
  const methods = new Map<string, { name: string; entries: Entry[] }>();
  for (const { method, entry } of payments) {
    const word = words.get(method) ?? wordOf(method);
    const group = methods.get(word) ?? { name: method, entries: [] };
    group.entries.push(entry);
    words.set(method, word);
    methods.set(word, group);
  }
  return methods;
}

/** Rows join the asset of their name. Where two share it, nothing says which, and they stay apart. */
export function holdingsOf(
  assets: Asset[],
  loans: StatementLoan[],
  payments: Payment[],
): Holding[] {
  const keyOf = keyMaker('asset');
  const held = assets.map((asset) => holdingOfAsset(asset, keyOf(asset.name), loans));
  const words = assets.map(({ name }) => wordOf(name));
  const others = [...byMethod(payments)].flatMap(([word, { name, entries }]) => {
    const [asset, namesake] = held.filter((_, at) => words[at] === word);
    if (!asset || namesake)
      return [holdingOfMethod(name, newestFirst(entries), asset !== undefined)];
    asset.entries = newestFirst(entries);
    return [];
  });
  return [...held, ...others];
}
