import { and, eq, gt, inArray } from 'drizzle-orm';
import { later } from '../../platform/clock';
import type { Db } from '../../platform/db/database';
import { newId } from '../../platform/db/ids';
import type { ReadCall } from '../../platform/http/call';
import { members } from '../../platform/tables';
import { agentAccesses, type AgentAction } from './tables';

const RELISTING_MS = 10 * 60_000;

export interface MemberRecord {
  id: string;
  userId: string;
}

/** Holds off the deletion of these members until the transaction ends, and names those still here. */
async function holdMembers(tx: Db, ids: string[]): Promise<Set<string>> {
  const rows = await tx
    .select({ id: members.id })
    .from(members)
    .where(inArray(members.id, ids))
    .for('key share');
  return new Set(rows.map((row) => row.id));
}

/** Call it in the transaction of the access itself, so that what cannot be logged is not shown. */
export async function logAccess(
  { context, member: agent }: ReadCall,
  tx: Db,
  action: AgentAction,
  records: MemberRecord[],
): Promise<void> {
  const present = await holdMembers(
    tx,
    records.map((record) => record.userId),
  );
  const at = context.clock.now();
  const rows = records
    .filter((record) => present.has(record.userId))
    .map(({ id, userId }) => ({
      id: newId(),
      memberId: userId,
      agentId: agent.id,
      action,
      recordId: id,
      at,
    }));
  if (rows.length === 0) return;
  await tx.insert(agentAccesses).values(rows);
  // The rows lose their agent when that account is deleted. This line does not.
  context.log.info(
    { agentId: agent.id, action, recordIds: rows.map((row) => row.recordId) },
    'agent access',
  );
}

/** What staff did with this member's records, oldest first, without saying who. */
export function accessesTo({
  context,
  member,
}: ReadCall): Promise<{ action: AgentAction; recordId: string; at: Date }[]> {
  const { action, recordId, at } = agentAccesses;
  return context.db
    .select({ action, recordId, at })
    .from(agentAccesses)
    .where(eq(agentAccesses.memberId, member.id))
    .orderBy(at, agentAccesses.id);
}

/** A queue on screen keeps asking, so a record listed to the same agent minutes ago is not logged again. */
export async function logListing(
  call: ReadCall,
  tx: Db,
  action: AgentAction,
  records: MemberRecord[],
): Promise<void> {
  const recent = await tx
    .select({ id: agentAccesses.recordId })
    .from(agentAccesses)
    .where(
      and(
        eq(agentAccesses.agentId, call.member.id),
        eq(agentAccesses.action, action),
        gt(agentAccesses.at, later(call.context.clock.now(), -RELISTING_MS)),
      ),
    );
  const logged = new Set(recent.map(({ id }) => id));
  const unlogged = records.filter(({ id }) => !logged.has(id));
  await logAccess(call, tx, action, unlogged);
}
