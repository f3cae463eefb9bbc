import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type { Party } from '../breakers';
import type { Keyring } from '../crypto/keyring';
import { type Connection, type Db, rowsOf } from '../db/database';
import { type Job, type JobData, type Lane, LANES, type Share } from './job';

// The runner decides when to give up, so pg-boss itself must never drop a job.
const NEVER = 1_000_000;

/** A party's tag is kept in a column that pg-boss ignores in a standard queue. */
const TAG = sql.raw(`coalesce(singleton_key, '')`);

// A type, since only a type alias fits a row.
export type ClaimedJob = {
  id: string;
  job: string;
  data: JobData;
  lane: Lane;
  /** Its party's, or empty. */
  tag: string;
  failures: number;
};

function createBoss(connection: Connection, migrate: boolean): PgBoss {
  return new PgBoss({ db: connection, migrate, supervise: false, schedule: false });
}

export async function installJobQueue(connection: Connection): Promise<void> {
  const boss = await createBoss(connection, true).start();
  for (const lane of LANES) await boss.createQueue(lane);
  await boss.stop({ graceful: false });
  await connection.db.execute(sql`
    create index if not exists job_by_party on pgboss.job (name, (${TAG}), start_after)
    where state < 'active'`);
}

/** Lets pg-boss, which writes `$1` placeholders, run inside a Drizzle transaction. */
function through(tx: Db): PgBoss.Db {
  return {
    executeSql(text, values) {
      const chunks = text
        .split(/\$(\d+)/)
        .map((piece, index) =>
          index % 2 ? sql.param(values[Number(piece) - 1] ?? null) : sql.raw(piece),
        );
      return tx.execute(sql.join(chunks));
    },
  };
}

/** pg-boss, with leases that a living worker renews. Finished jobs are deleted, not archived. */
export class JobQueue extends EventEmitter<{ enqueued: [Lane] }> {
  constructor(
    private readonly boss: PgBoss,
    private readonly connection: Connection,
    private readonly keys: Keyring,
    readonly leaseSeconds: number,
  ) {
    super();
  }

  /** The queue is not sealed, and a party's name would tell where a member banks. */
  tagOf(party: Party): string {
    return this.keys.service.stableId('party', party);
  }

  /** The job exists only if the transaction commits. Give a list to enqueue many at once. */
  async enqueue<Data extends JobData>(
    tx: Db,
    job: Job<Data>,
    data: NoInfer<Data> | NoInfer<Data>[],
    {
      delaySeconds = 0,
      lane = job.lane ?? 'quick',
      party = job.party,
    }: Share & { delaySeconds?: number } = {},
  ): Promise<void> {
    const rows = (Array.isArray(data) ? data : [data]).map((each) => ({
      name: lane,
      singletonKey: party && this.tagOf(party),
      data: { job: job.name, data: each },
      startAfter: String(delaySeconds),
      expireInSeconds: this.leaseSeconds,
      retryLimit: NEVER,
      retryDelay: job.retrySeconds ?? 2,
      retryBackoff: true,
    }));
    await this.boss.insert(rows, { db: through(tx) });
    this.emit('enqueued', lane);
  }

  /**
   * Takes the longest due of each party: as many as `room` gives for its tag, or else `share`.
   * pg-boss 10 can only take from the head of a whole queue. This steps through the index from
   * party to party, so one's backlog costs the others nothing.
   */
  claim(
    lane: Lane,
    share: number,
    {
      room = {},
      evenIfNotDue = false,
    }: { room?: Record<string, number>; evenIfNotDue?: boolean } = {},
  ): Promise<ClaimedJob[]> {
    const waiting = sql`pgboss.job where name = ${lane} and state < 'active'`;
    return rowsOf<ClaimedJob>(
      this.connection.db,
      sql`
      with recursive parties (tag) as (
        (select ${TAG} from ${waiting} order by 1 limit 1)
        union all
        select (select ${TAG} from ${waiting} and ${TAG} > tag order by 1 limit 1)
        from parties where tag is not null
      ), claimed as (
        update pgboss.job
        set state = 'active', started_on = now(),
            retry_count = retry_count + (started_on is not null)::int
        where name = ${lane} and id = any (array(
          select due.id from parties, lateral (
            select id from ${waiting} and ${TAG} = tag
            ${evenIfNotDue ? sql`` : sql`and start_after <= now()`}
            order by start_after
            limit coalesce((${JSON.stringify(room)}::text::jsonb ->> tag)::int, ${share})
            for update skip locked
          ) due))
        returning *
      )
      select id, data ->> 'job' as job, data -> 'data' as data, name as lane, ${TAG} as tag,
             retry_count as failures
      from claimed order by created_on, id`,
    );
  }

  async finish({ lane, id }: ClaimedJob): Promise<void> {
    await this.boss.deleteJob(lane, id);
  }

  async retry({ lane, id }: ClaimedJob): Promise<void> {
    await this.boss.fail(lane, id);
  }

  async repeat({ lane, id, tag }: ClaimedJob, delaySeconds: number): Promise<void> {
    await this.connection.db.execute(sql`
      update pgboss.job
      set state = 'created', started_on = null, retry_count = 0, singleton_key = ${tag},
          start_after = now() + make_interval(secs => ${delaySeconds})
      where name = ${lane} and id = ${id}`);
  }

  async renewLeases(jobs: ClaimedJob[]): Promise<void> {
    if (jobs.length === 0) return;
    await this.connection.db.execute(sql`
      update pgboss.job set started_on = now()
      where name in ${LANES} and state = 'active' and id in ${jobs.map((job) => job.id)}`);
  }

  /** Puts back the jobs of workers that have not been heard from for this long. */
  async reclaim(silentSeconds: number): Promise<void> {
    await this.connection.db.execute(sql`
      update pgboss.job set state = 'retry'
      where state = 'active' and started_on <= now() - make_interval(secs => ${silentSeconds})`);
  }

  async removeForMember(tx: Db, memberId: string): Promise<void> {
    await tx.execute(sql`delete from pgboss.job where data->'data'->>'memberId' = ${memberId}`);
  }

  async size(lane: Lane): Promise<number> {
    return this.boss.getQueueSize(lane, { before: 'completed' });
  }
}

export async function openJobQueue(
  connection: Connection,
  keys: Keyring,
  leaseSeconds: number,
): Promise<JobQueue> {
  const queue = new JobQueue(
    await createBoss(connection, false).start(),
    connection,
    keys,
    leaseSeconds,
  );
  // No other process can be running a job on an embedded database.
  if (connection.isEmbedded) await queue.reclaim(0);
  return queue;
}
