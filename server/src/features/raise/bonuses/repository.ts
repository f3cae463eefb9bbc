import type { BureauName } from '@csf/contract/credit/schemas';
import { addDays, seoulDay, seoulInstant } from '@csf/contract/time/seoul';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { bureausOn, type RaiseFile, recordsAt } from '../model';
import { findLatestRequest } from '../requests/repository';
import { reminderDays } from '../recorded/reminders';
import { raiseFiles } from '../tables';

const SWEEP_BATCH = 200;

export async function loadFile(db: Db, member: Account): Promise<RaiseFile> {
  const [row] = await db.select().from(raiseFiles).where(eq(raiseFiles.memberId, member.id));
  const file = row && member.vault.openIfIntact(row.sealed, raiseFiles, member.id);
  return file ?? { bureaus: {}, renewal: null, recorded: [], tendedOn: null };
}

/** When each item can next be sent: those with a bonus, and those that renewal is to bring back. */
function sendingDays(file: RaiseFile, bureau: BureauName): string[] {
  const { attempts, bonuses } = recordsAt(file, bureau);
  const covered = file.renewal?.bureaus.includes(bureau) ? file.renewal.disclosures : [];
  const resuming = covered.flatMap(({ item }) => {
    const attempt = attempts[item];
    return attempt && !bonuses[item] ? (attempt.retryOn ?? seoulDay(attempt.finishedAt)) : [];
  });
  return [...Object.values(bonuses).map(({ renewableFrom }) => renewableFrom), ...resuming];
}

/** A bonus is seen to once a day from when it can be renewed: until it lapses or, with renewal on, is back. */
function dueAtOf(file: RaiseFile): Date | null {
  const { renewal, recorded, tendedOn } = file;
  const nextUntendedDay = tendedOn ? addDays(tendedOn, 1) : '';
  const times = bureausOn(file)
    .flatMap((bureau) => sendingDays(file, bureau))
    .map((day) => (day > nextUntendedDay ? day : nextUntendedDay))
    .concat(reminderDays(recorded))
    .map((day) => seoulInstant(day).getTime());
  if (renewal) times.push(Date.parse(renewal.validUntil));
  return times.length > 0 ? new Date(Math.min(...times)) : null;
}

/** Call it with the member locked. After a change that the summary shows, call `keepFile` instead. */
export async function saveFile(tx: Db, member: Account, file: RaiseFile): Promise<void> {
  const changing = { sealed: member.vault.seal(file, raiseFiles, member.id), dueAt: dueAtOf(file) };
  await tx
    .insert(raiseFiles)
    .values({ memberId: member.id, ...changing })
    .onConflictDoUpdate({ target: raiseFiles.memberId, set: changing });
}

/** The first release asked one bureau at a time, so its file is that of the last request. */
export async function placeFirstRecords(tx: Db, member: Account): Promise<void> {
  const { unplaced, ...file } = await loadFile(tx, member);
  if (!unplaced) return;
  const latest = await findLatestRequest(tx, member);
  await saveFile(tx, member, { ...file, bureaus: latest ? { [latest.bureau]: unplaced } : {} });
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
