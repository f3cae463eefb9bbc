import { hash } from 'node:crypto';
import { ownNames } from '@csf/contract/ledger/own-moves';
import { HabitFinder, type Habits } from '@csf/contract/upcoming/habits';
import { type Held, isCreditCard, knownDaysOf } from '@csf/contract/upcoming/held';
import type { Db } from '../../platform/db/database';
import type { Account } from '../../platform/members/member';
import { type Book, everyDay } from '../ledger/service';
import { loadHabits, saveHabits } from './repository';

/** Raise it whenever the rules that find habits change. */
const VERSION = 1;

/** Rows change only with a holding's date, its count or the progress of its sync. */
function fingerprintOf(books: readonly Book[], held: readonly Held[]): string {
  const told = books.map(({ id, state, holdings }) => [
    id,
    state,
    holdings.map((each) => [each.id, each.asOf, each.history, each.hidesText]),
  ]);
  const contents = JSON.stringify([VERSION, told, held.map(({ covered }) => covered)]);
  return hash('sha256', contents, 'base64');
}

async function findHabits(
  db: Db,
  member: Account,
  books: readonly Book[],
  held: readonly Held[],
): Promise<Habits> {
  const finder = new HabitFinder(held, ownNames(member.identity?.name ?? null, held));
  const read = held.filter((each) => each.facts.type === 'account' || isCreditCard(each));
  const heldBy = new Map(read.map((each) => [each.id, each]));
  const days = read.flatMap((each) => Object.values<string>({ ...knownDaysOf(each) })).sort();
  const [from, to] = [days[0], days.at(-1)];
  if (!from || !to) return finder.finish();
  const chosen = books.filter(({ id }) => heldBy.has(id));
  for await (const day of everyDay(db, member, chosen, { from, to })) {
    finder.addDay(
      day.flatMap(({ book, entries }) => {
        const own = heldBy.get(book.id);
        return own ? { held: own, entries } : [];
      }),
    );
  }
  return finder.finish();
}

/** Reads the history only when the ledger has changed since it was last read. */
export async function habitsIn(
  db: Db,
  member: Account,
  books: readonly Book[],
  held: readonly Held[],
): Promise<Habits> {
  const fingerprint = fingerprintOf(books, held);
  const stored = await loadHabits(db, member);
  if (stored?.fingerprint === fingerprint) return stored.habits;
  const habits = await findHabits(db, member, books, held);
  if (stored || books.length > 0) await saveHabits(db, member, { fingerprint, habits });
  return habits;
}
