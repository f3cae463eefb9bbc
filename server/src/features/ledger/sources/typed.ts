import { MAX_TYPED_HOLDINGS } from '@csf/contract/accounts/errors';
import type { Holding } from '@csf/contract/ledger/holdings';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { newId } from '../../../platform/db/ids';
import { AppError, found } from '../../../platform/errors';
import type { Account } from '../../../platform/members/member';
import { type Book, type Ledger, loadLedger } from '../books';
import type { NewHolding, Source, StoredHolding } from './repository';
import { putSource, removeSources } from './write';

export type TypedHolding = Pick<Holding, 'institutionId' | 'facts'>;
type HoldingType = Holding['facts']['type'];

function isTyped({ source }: StoredHolding): boolean {
  return source === 'typed';
}

/** All typed entries are one source, so that two of them are never taken for one. */
function typedSource({ sources }: Ledger): Source {
  const known = [...sources.values()].find(({ kind }) => kind === 'typed');
  return known ?? { id: newId(), kind: 'typed', institutionId: null, feed: null };
}

function typedHoldings({ books }: Ledger): NewHolding[] {
  return books
    .flatMap(({ holdings }) => holdings.filter(isTyped))
    .map(({ source: _kind, sourceId: _source, account: _account, ...holding }) => holding);
}

function entryIdOf({ books }: Ledger, type: HoldingType, bookId: string): string {
  const book = found(books.find(({ id, facts }) => id === bookId && facts.type === type));
  const entry = book.holdings.find(isTyped);
  if (!entry) throw new AppError('holding_not_editable');
  return entry.id;
}

/** Adds the member's own word, or changes it for the account or card given. Lock the member first. */
export async function saveTyped(
  context: Context,
  tx: Db,
  member: Account,
  told: TypedHolding,
  bookId?: string,
): Promise<{ ledger: Ledger; book: Book }> {
  const before = await loadLedger(tx, member);
  const id = bookId ? entryIdOf(before, told.facts.type, bookId) : newId();
  const entries = new Map(typedHoldings(before).map((entry) => [entry.id, entry]));
  entries.set(id, {
    ...told,
    id,
    key: id,
    last4: null,
    state: 'active',
    asOf: context.clock.now().toISOString(),
    covered: null,
    history: { status: 'complete', percent: 100, transactionCount: 0 },
  });
  if (entries.size > MAX_TYPED_HOLDINGS) throw new AppError('too_many_holdings');

  const places = await putSource(context, tx, member, typedSource(before), [...entries.values()]);
  const ledger = await loadLedger(tx, member);
  const book = found(ledger.books.find((each) => each.id === places.get(id)?.accountId));
  return { ledger, book };
}

/** Leaves what any other source says of the account or card. Lock the member first. */
export async function removeTyped(
  context: Context,
  tx: Db,
  member: Account,
  { type, id }: { type: HoldingType; id: string },
): Promise<void> {
  const ledger = await loadLedger(tx, member);
  const entryId = entryIdOf(ledger, type, id);
  const kept = typedHoldings(ledger).filter((entry) => entry.id !== entryId);
  const source = typedSource(ledger);
  if (kept.length > 0) await putSource(context, tx, member, source, kept);
  else await removeSources(context, tx, member, [source.id]);
}
