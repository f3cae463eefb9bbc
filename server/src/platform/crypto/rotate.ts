import { and, asc, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { type Db, rowsOf } from '../db/database';
import { OperatorError } from '../errors';
import { members, serviceKeys } from '../tables';
import { SERVICE_KEY } from './keyring';
import { masterKeyId, type MasterKeys, wrapperOf } from './master-keys';

const BATCH = 500;
const NAME_PREFIX = 'credit-score-finance keys=';

/** Each process names its connections after the keys that it holds, for a rotation to check. */
export function applicationName(masters: MasterKeys): string {
  return NAME_PREFIX + masters.ids.join(',');
}

async function requireKeyEverywhere(db: Db, nextId: string): Promise<void> {
  const lacking = await rowsOf(
    db,
    sql`select 1 from pg_stat_activity
        where datname = current_database() and starts_with(application_name, ${NAME_PREFIX})
          and strpos(application_name, ${nextId}) = 0`,
  );
  if (lacking.length > 0) {
    throw new OperatorError(
      'A running process lacks NEXT_MASTER_KEY. Restart every process with it first.',
    );
  }
}

/** Rewraps one batch and gives the last id that it saw. A key that does not open joins `damaged`. */
async function rewrapAfter(
  { db, keys }: Context,
  afterId: string | undefined,
  nextId: string,
  damaged: string[],
): Promise<string | undefined> {
  const rows = await db
    .select({ id: members.id, wrappedKey: members.wrappedKey })
    .from(members)
    .where(
      and(
        afterId ? gt(members.id, afterId) : undefined,
        sql`substr(${members.wrappedKey}, 1, 4) <> decode(${nextId}, 'hex')`,
      ),
    )
    .orderBy(asc(members.id))
    .limit(BATCH);
  if (rows.length === 0) return undefined;
  const rewrapped = rows.flatMap(({ id, wrappedKey }) => {
    try {
      const key = keys.masters.wrap(keys.masters.unwrap(wrappedKey, id), id, nextId);
      return sql`(${id}::uuid, ${key}::bytea)`;
    } catch {
      damaged.push(id);
      return [];
    }
  });
  if (rewrapped.length === 0) return rows.at(-1)?.id;
  await db.execute(sql`
    update ${members} set wrapped_key = next.key
    from (values ${sql.join(rewrapped, sql`, `)}) as next (id, key)
    where ${members.id} = next.id`);
  return rows.at(-1)?.id;
}

/** Moves every data key under `NEXT_MASTER_KEY`. No record is rewritten, and it can be resumed. */
export async function rotateKeys(context: Context): Promise<void> {
  const { db, keys, settings } = context;
  if (!settings.NEXT_MASTER_KEY)
    throw new OperatorError('Set NEXT_MASTER_KEY to the new key: openssl rand -base64 32');
  const nextId = masterKeyId(settings.NEXT_MASTER_KEY);
  const serviceRow = eq(serviceKeys.name, SERVICE_KEY);
  await requireKeyEverywhere(db, nextId);

  // From this commit on, new members' keys are wrapped by the next master.
  await db.transaction(async (tx) => {
    const [stored] = await tx.select().from(serviceKeys).where(serviceRow).for('update');
    if (!stored || wrapperOf(stored.wrappedKey) === nextId) return;
    const wrappedKey = keys.masters.wrap(
      keys.masters.unwrap(stored.wrappedKey, SERVICE_KEY),
      SERVICE_KEY,
      nextId,
    );
    await tx
      .update(serviceKeys)
      .set({ wrappedKey, retiringMasterId: wrapperOf(stored.wrappedKey) })
      .where(serviceRow);
  });

  const damaged: string[] = [];
  let lastId = await rewrapAfter(context, undefined, nextId, damaged);
  while (lastId) lastId = await rewrapAfter(context, lastId, nextId, damaged);
  await db.update(serviceKeys).set({ retiringMasterId: null }).where(serviceRow);
  if (damaged.length > 0) {
    throw new OperatorError(
      [
        'The wrapped_key of these rows of members is damaged:',
        ...damaged.map((id) => `  ${id}`),
        'Every other key is rewrapped. Restore these from a backup, and run this again with both keys.',
      ].join('\n'),
    );
  }
}
