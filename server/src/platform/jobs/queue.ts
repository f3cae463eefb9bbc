import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type { Connection, Db } from '../db/database';
import { type Job, type JobData, type Lane, LANES } from './job';

// The runner decides when to give up, so pg-boss itself must never drop a job.
const NEVER = 1_000_000;

export interface Envelope {
  job: string;
  data: JobData;
}

export interface ClaimedJob extends Envelope {
  id: string;
  lane: Lane;
  failures: number;
}

function createBoss(connection: Connection, migrate: boolean): PgBoss {
  return new PgBoss({ db: connection, migrate, supervise: false, schedule: false });
}

export async function installJobQueue(connection: Connection): Promise<void> {
  const boss = await createBoss(connection, true).start();
  for (const lane of LANES) await boss.createQueue(lane);
  await boss.stop({ graceful: false });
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
export class JobQueue extends EventEmitter<{ enqueued: [] }> {
  constructor(
    private readonly boss: PgBoss,
    private readonly connection: Connection,
    readonly leaseSeconds: number,
  ) {
    super();
  }

  /** The job exists only if the transaction commits. Give a list to enqueue many at once. */
  async enqueue<Data extends JobData>(
    tx: Db,
    job: Job<Data>,
    data: NoInfer<Data> | NoInfer<Data>[],
    { delaySeconds = 0 } = {},
  ): Promise<void> {
    const rows = (Array.isArray(data) ? data : [data]).map((each) => ({
      name: job.lane ?? 'quick',
      data: { job: job.name, data: each },
      startAfter: String(delaySeconds),
      expireInSeconds: this.leaseSeconds,
      retryLimit: NEVER,
      retryDelay: job.retrySeconds ?? 2,
      retryBackoff: true,
    }));
    await this.boss.insert(rows, { db: through(tx) });
    this.emit('enqueued');
  }

  async claim(lane: Lane, batchSize: number, ignoreStartAfter = false): Promise<ClaimedJob[]> {
    let fetching: Promise<{ rows: unknown[] }> | undefined;
    const jobs = await this.boss.fetch<Envelope>(lane, {
      db: { executeSql: (text, values) => (fetching = this.connection.executeSql(text, values)) },
      batchSize,
      ignoreStartAfter,
      includeMetadata: true,
      priority: false,
    });
    // pg-boss swallows the statement's error, which would pass for an empty queue.
    await fetching;
    return jobs.map(({ id, data, retryCount }) => ({ ...data, id, lane, failures: retryCount }));
  }

  async finish({ lane, id }: ClaimedJob): Promise<void> {
    await this.boss.deleteJob(lane, id);
  }

  async retry({ lane, id }: ClaimedJob): Promise<void> {
    await this.boss.fail(lane, id);
  }

  async repeat({ lane, id }: ClaimedJob, delaySeconds: number): Promise<void> {
    await this.connection.db.execute(sql`
      update pgboss.job
      set state = 'created', started_on = null, retry_count = 0,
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
  leaseSeconds: number,
): Promise<JobQueue> {
  const queue = new JobQueue(await createBoss(connection, false).start(), connection, leaseSeconds);
  // No other process can be running a job on an embedded database.
  if (connection.isEmbedded) await queue.reclaim(0);
  return queue;
}
