import type { PairingQuestion } from '@csf/contract/accounts/schemas';
import type { Pairing } from '@csf/contract/ledger/grouping';
import { mustStayApart } from '@csf/contract/ledger/likeness';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { AppError } from '../../../platform/errors';
import type { Account } from '../../../platform/members/member';
import { refreshSummary } from '../../../platform/summaries';
import { type Book, keysOf, type Ledger } from '../books';
import { assetsSummary } from '../summary';
import { toPairingSide } from './present';
import { regroup } from './regroup';
import { loadPairings, saveExcluded } from './repository';

export async function setExcluded(
  context: Context,
  tx: Db,
  member: Account,
  accountIds: string[],
  excluded: boolean,
): Promise<void> {
  await saveExcluded(tx, accountIds, excluded);
  await refreshSummary(context, tx, member, assetsSummary);
}

/** The accounts that may be one, the likeliest first. */
export async function openQuestions(
  db: Db,
  member: Account,
  { books }: Ledger,
): Promise<PairingQuestion[]> {
  const bookOf = new Map(books.flatMap((book) => book.holdings.map(({ key }) => [key, book])));
  const questions = new Map<string, PairingQuestion>();
  for (const keys of (await loadPairings(db, member)).questions) {
    const [first, second] = keys.map((key) => bookOf.get(key));
    if (!first || !second) continue;
    const question = { first: toPairingSide(first), second: toPairingSide(second) };
    questions.set([first.id, second.id].sort().join(), question);
  }
  return [...questions.values()];
}

/** Remembers the answer for every source of both accounts, so that it is never asked again. */
export async function answerPairing(
  context: Context,
  tx: Db,
  member: Account,
  [first, second]: [Book, Book],
  isSame: boolean,
): Promise<void> {
  if (first === second || (isSame && mustStayApart(first.holdings, second.holdings)))
    throw new AppError('accounts_cannot_pair');
  const answers = keysOf(first).flatMap((one) =>
    keysOf(second).map((other): Pairing => ({
      keys: one < other ? [one, other] : [other, one],
      isSame,
    })),
  );
  await regroup(context, tx, member, { answers });
}

/** Splits an account into those that were joined in it, and asks the member about each pair. */
export async function takeApart(
  context: Context,
  tx: Db,
  member: Account,
  book: Book,
): Promise<void> {
  const keys = keysOf(book).sort();
  const answers = keys.flatMap((one, at) =>
    keys.slice(at + 1).map((other): Pairing => ({ keys: [one, other], isSame: null })),
  );
  await regroup(context, tx, member, { answers });
}
