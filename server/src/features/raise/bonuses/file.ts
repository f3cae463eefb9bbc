import { addDays, seoulInstant } from '@csf/contract/time/seoul';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import type { RaiseFile } from '../model';
import { reminderDays } from '../recorded/reminders';
import { raiseFiles } from '../tables';

const SWEEP_BATCH = 200;

export async function loadFile(db: Db, member: Account): Promise<RaiseFile> {
  const [row] = await db.select().from(raiseFiles).where(eq(raiseFiles.memberId, member.id));
  if (row) return member.vault.open(row.sealed, raiseFiles, member.id);
  return {
    attempts: {},
    bonuses: {},
    renewal: null,
    recorded: [],
    owedSnapshot: null,
    tendedOn: null,
  };
}

/** A bonus is seen to once a day, from the day that it can be renewed until it has lapsed. */
function dueAtOf({ bonuses, renewal, recorded, tendedOn }: RaiseFile): Date | null {
  const nextUntendedDay = tendedOn ? addDays(tendedOn, 1) : '';
  const times = Object.values(bonuses)
    .map(({ renewableFrom }) => (renewableFrom > nextUntendedDay ? renewableFrom : nextUntendedDay))
    .concat(reminderDays(recorded))
    .map((day) => seoulInstant(day).getTime());
  if (renewal) times.push(Date.parse(renewal.validUntil));
  return times.length > 0 ? new Date(Math.min(...times)) : null;
}

/** Call it with the member locked. */
export async function saveFile(tx: Db, member: Account, file: RaiseFile): Promise<void> {
  const changing = { sealed: member.vault.seal(file, raiseFiles, member.id), dueAt: dueAtOf(file) };
  await tx
    .insert(raiseFiles)
    .values({ memberId: member.id, ...changing })
    .onConflictDoUpdate({ target: raiseFiles.memberId, set: changing });
}

/** Each due member once, even one whose file stays due because seeing to it failed. */
export async function* dueMemberIds(db: Db, now: Date): AsyncGenerator<string> {
  let lastId: string | undefined;
  do {
    const rows = await db
      .select({ id: raiseFiles.memberId })
      .from(raiseFiles)
      .where(and(lte(raiseFiles.dueAt, now), lastId ? gt(raiseFiles.memberId, lastId) : undefined))
      .orderBy(raiseFiles.memberId)
      .limit(SWEEP_BATCH);
    yield* rows.map(({ id }) => id);
    lastId = rows.at(-1)?.id;
  } while (lastId);
}
