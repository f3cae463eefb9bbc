import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { type ProviderName, PROVIDERS } from '@csf/contract/config/offering';
import { startTestSandbox, type TestSandbox } from '@csf/sandbox/testing';
import { sql } from 'drizzle-orm';
import { FEATURES } from '../src/all-features';
import { checkServiceSettings } from '../src/cli/service-settings';
import { Shutdown } from '../src/cli/shutdown';
import { setStaffFlag } from '../src/features/members/service';
import type { Context } from '../src/platform/context';
import { type Connection, rowsOf } from '../src/platform/db/database';
import type { Feature } from '../src/platform/feature';
import { buildApp } from '../src/platform/http/app';
import { type Lane, LANES } from '../src/platform/jobs/job';
import type { ClaimedJob } from '../src/platform/jobs/queue';
import { runJob } from '../src/platform/jobs/run-job';
import { runSweeps } from '../src/platform/jobs/sweeps';
import { startWorker } from '../src/platform/jobs/worker';
import { createLog } from '../src/platform/log';
import { openContext } from '../src/platform/open-context';
import { onlyProviders } from '../src/platform/provider-settings';
import type { Environment } from '../src/platform/settings-group';
import { PATIENT, TEST_SETUP_CODE, type TestMember, TestSystem } from './client';
import { openTestDatabase } from './database';
import { testEnvironment } from './environment';

export interface HarnessOptions {
  /** Settings, by their environment names. */
  settings?: Environment;
  /** The only providers that the server has; all unless set. With none, use `newOwner`. */
  providers?: ProviderName[];
  /** Where the clock starts; noon in Seoul on 10 March 2027 unless set. It then runs on. */
  startAt?: Date;
  /** Runs a real worker. Without one, jobs wait for `runJobs`. */
  worker?: boolean;
  /** Features that exist only in this test. */
  features?: Feature[];
  /** A PostgreSQL server to make a database on; `TEST_DATABASE_URL`, else PGlite, unless set. */
  databaseUrl?: string;
  /** Uses that harness's database and sandbox, as a restart with other settings would. */
  after?: Pick<Harness, 'sandbox' | 'connection'>;
}

/** The whole server over real HTTP, on a database of its own, against a sandbox of its own. */
export class Harness extends TestSystem {
  constructor(
    url: string,
    readonly sandbox: TestSandbox,
    readonly context: Context,
    readonly connection: Connection,
    /** Every line that the server has logged. `TEST_LOG=1` prints them too. */
    readonly logs: string[],
    readonly close: () => Promise<void>,
  ) {
    super(url, sandbox.url);
  }

  /** Moves the clock that the server and the sandbox share. */
  advance(milliseconds: number): void {
    this.sandbox.clock.advance(milliseconds);
  }

  /** Runs each waiting job once, whatever its delay, and says how many there were. */
  async stepJobs(): Promise<number> {
    const claimed = await Promise.all(LANES.map((lane) => this.claimAll(lane)));
    const { signal } = new AbortController();
    for (const job of claimed.flat()) {
      // A move to another party's share is no wait, so the job goes on in this step.
      let outcome = await runJob(this.context, job, signal);
      while (outcome === 'moved') {
        const [moved] = await rowsOf<{ tag: string }>(
          this.context.db,
          sql`update pgboss.job set state = 'active', started_on = now()
              where id = ${job.id} returning singleton_key as tag`,
        );
        outcome = await runJob(this.context, { ...job, ...moved, failures: 0 }, signal);
      }
    }
    return claimed.flat().length;
  }

  claimAll(lane: Lane): Promise<ClaimedJob[]> {
    return this.context.jobs.claim(lane, 1000, { evenIfNotDue: true });
  }

  /** Steps until no job is left, or for `rounds`: a job that polls may need the clock moved. */
  async runJobs(rounds = 50): Promise<void> {
    for (let round = 0; round < rounds; round += 1) {
      if ((await this.stepJobs()) === 0) return;
    }
  }

  runSweeps(): Promise<void> {
    return runSweeps(this.context);
  }

  /** Runs a real worker until `work` ends, so that nothing changes by itself afterwards. */
  async withWorker<Result>(work: () => Promise<Result>): Promise<Result> {
    const worker = startWorker(this.context);
    return work().finally(worker.stop);
  }

  async newAgent(): Promise<TestMember> {
    const agent = await this.newMember();
    await setStaffFlag(this.context, agent.person.phone, true);
    return agent;
  }
}

/** Opened before the app, whose settings name its own address. */
async function listenOnFreePort(): Promise<{ server: Server; url: string }> {
  const server = createServer({ keepAliveTimeout: 0 }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { server, url: `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}

async function startSurroundings(
  { startAt, databaseUrl }: HarnessOptions,
  shutdown: Shutdown,
): Promise<Pick<Harness, 'sandbox' | 'connection'>> {
  const sandbox = await startTestSandbox(startAt && { startAt });
  shutdown.add(() => sandbox.close());
  const connection = await openTestDatabase(databaseUrl);
  shutdown.add(() => connection.close());
  return { sandbox, connection };
}

export async function startHarness(options: HarnessOptions = {}): Promise<Harness> {
  const shutdown = new Shutdown();
  const { sandbox, connection } = options.after ?? (await startSurroundings(options, shutdown));
  const { server, url } = await listenOnFreePort();

  const environment = {
    ...testEnvironment(sandbox.url, url),
    ...onlyProviders(options.providers ?? PROVIDERS),
    ...PATIENT,
    ...options.settings,
  };
  checkServiceSettings(environment);
  const logs: string[] = [];
  const log = createLog('info', {
    write(line) {
      logs.push(line);
      if (process.env.TEST_LOG || line.startsWith('{"level":50')) process.stderr.write(line);
    },
  });
  const features = [...FEATURES, ...(options.features ?? [])];
  const context = await openContext({
    connection,
    environment,
    features,
    clock: sandbox.clock,
    setupCode: TEST_SETUP_CODE,
    log,
  });
  shutdown.add(() => context.close());

  const app = await buildApp(context);
  await app.ready();
  server.on('request', app.routing);
  shutdown.add(async () => server.close().closeAllConnections());
  if (options.worker) shutdown.add(startWorker(context).stop);
  return new Harness(url, sandbox, context, connection, logs, () => shutdown.run());
}
