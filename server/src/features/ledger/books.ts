import { groupBy } from '@csf/contract/group-by';
import { type MergedHolding, mergeHoldings } from '@csf/contract/ledger/merge-holdings';
import type { Db } from '../../platform/db/database';
import type { Account } from '../../platform/members/member';
import {
  type AccountRow,
  loadSources,
  type Source,
  type StoredHolding,
} from './sources/repository';

/** An account or a card, with all that its sources say of it. */
export interface Book extends AccountRow, MergedHolding<StoredHolding> {
  holdings: StoredHolding[];
}

/** A member's whole ledger but its rows. */
export interface Ledger {
  sources: Map<string, Source>;
  holdings: StoredHolding[];
  books: Book[];
}

function booksOf(holdings: readonly StoredHolding[]): Book[] {
  return [...groupBy(holdings, ({ account }) => account?.id ?? '').values()].flatMap((group) => {
    const [first, ...others] = group;
    if (!first?.account) return [];
    return { ...first.account, holdings: group, ...mergeHoldings([first, ...others]) };
  });
}

export async function loadLedger(db: Db, member: Account): Promise<Ledger> {
  const { sources, holdings } = await loadSources(db, member);
  return { sources, holdings, books: booksOf(holdings) };
}

/** The account's link, if it has one. */
export function linkedHolding({ holdings }: Book): StoredHolding | undefined {
  return holdings.find(({ source }) => source === 'link');
}

/** One for each account that was joined in it. */
export function keysOf({ holdings }: Book): string[] {
  return [...new Set(holdings.map(({ key }) => key))];
}

export function isLive({ state }: Pick<Book, 'state'>): boolean {
  return state === 'active' || state === 'failed';
}
