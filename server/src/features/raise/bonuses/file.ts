import { addDays, seoulDay, seoulInstant } from '@csf/contract/time/seoul';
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

/** For each item that renewal covers and that has lost its bonus, the first day to try again. */
function resumingDays({ attempts, bonuses, renewal }: RaiseFile): string[] {
  return (renewal?.disclosures ?? []).flatMap(({ item }) => {
    const attempt = attempts[item];
    return attempt && !bonuses[item] ? (attempt.retryOn ?? seoulDay(attempt.finishedAt)) : [];
  });
}

/** A bonus is seen to once a day from when it can be renewed: until it lapses or, with renewal on, is back. */
function dueAtOf(file: RaiseFile): Date | null {
  const { bonuses, renewal, recorded, tendedOn } = file;
  const nextUntendedDay = tendedOn ? addDays(tendedOn, 1) : '';
  const times = Object.values(bonuses)
    .map(({ renewableFrom }) => renewableFrom)
    .concat(resumingDays(file))
    .map((day) => (day > nextUntendedDay ? day : nextUntendedDay))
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

export async function rescheduleFile(tx: Db, member: Account): Promise<void> {
  const file = await loadFile(tx, member);
  if (file.renewal) await saveFile(tx, member, file);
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
