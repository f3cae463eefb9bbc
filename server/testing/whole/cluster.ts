import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { startTestSandbox, type TestSandbox } from '@csf/sandbox/testing';
import { freePort } from '../../../scripts/free-port';
import { CLI } from '../../../scripts/paths';
import { type Postgres, startPostgres } from '../../../scripts/postgres';
import { type ServerProcess, startServerProcess } from '../../../scripts/server-process';
import { Shutdown } from '../../src/cli/shutdown';
import type { Environment } from '../../src/platform/settings-group';
import { type TestMember, TestSystem } from '../client';
import { runSql } from '../database';
import { testEnvironment } from '../environment';

/** One `serve` or `worker` process. It keeps its ports when it starts again. */
export interface Service {
  url: string;
  metricsUrl: string;
  process(): ServerProcess;
  restart(signal: NodeJS.Signals, settings?: Environment): Promise<void>;
}

export interface CommandResult {
  exitCode: number;
  output: string;
}

export interface ClusterOptions {
  /** Node's arguments that run the command; the built one unless set. */
  command?: string[];
  settings?: Environment;
}

/** The set-up of docs/operating.md on loopback: PostgreSQL, two roles and the real commands. */
export class Cluster {
  readonly #shutdown = new Shutdown();

  constructor(
    readonly postgres: Postgres,
    readonly sandbox: TestSandbox,
    private readonly options: ClusterOptions,
  ) {
    this.#shutdown.add(() => Promise.all([postgres.stop(), sandbox.close()]));
  }

  databaseUrl(role: 'postgres' | 'csf_owner' | 'csf_app', database = 'csf'): string {
    return Object.assign(new URL(this.postgres.url), { username: role, pathname: database }).href;
  }

  environment(publicUrl = 'http://127.0.0.1'): Environment {
    const DATABASE_URL = this.databaseUrl('csf_app');
    return {
      ...testEnvironment(this.sandbox.url, publicUrl),
      DATABASE_URL,
      ...this.options.settings,
    };
  }

  /** Runs a command that ends by itself. */
  async run(args: string[], settings: Environment = {}): Promise<CommandResult> {
    const env = { ...process.env, ...this.environment(), ...settings };
    const command = [...(this.options.command ?? [CLI]), ...args];
    const { code, stdout, stderr } = await promisify(execFile)(process.execPath, command, {
      env,
      timeout: 100_000,
    }).then(
      (finished) => ({ ...finished, code: 0 }),
      (failure) => failure,
    );
    return { exitCode: code, output: `${stdout}${stderr}`.trim() };
  }

  async start(role: 'serve' | 'worker', settings: Environment = {}): Promise<Service> {
    const port = await freePort();
    const url = `http://127.0.0.1:${port}`;
    const metricsUrl = `http://127.0.0.1:${port + 1}/metrics`;
    const args = [...(this.options.command ?? [CLI]), role];
    const ports = { PORT: String(port), METRICS_PORT: String(port + 1) };
    const launch = (more?: Environment): Promise<ServerProcess> =>
      startServerProcess(args, role === 'serve' ? `${url}/ready` : metricsUrl, {
        ...this.environment(url),
        ...ports,
        ...settings,
        ...more,
      });

    let running = await launch();
    this.#shutdown.add(() => running.stop('SIGKILL'));
    return {
      url,
      metricsUrl,
      process: () => running,
      async restart(signal, more) {
        await running.stop(signal);
        running = await launch(more);
      },
    };
  }

  through(api: Service): TestSystem {
    return new TestSystem(api.url, this.sandbox.url);
  }

  async newAgent(api: Service): Promise<TestMember> {
    const agent = await this.through(api).newMember();
    await this.mustRun(['agent', 'grant', agent.person.phone]);
    return agent;
  }

  async mustRun(args: string[], settings?: Environment): Promise<void> {
    const { exitCode, output } = await this.run(args, settings);
    if (exitCode !== 0) throw new Error(`${args.join(' ')} failed: ${output}`);
  }

  close(): Promise<void> {
    return this.#shutdown.run();
  }
}

export async function startCluster(options: ClusterOptions = {}): Promise<Cluster> {
  const cluster = new Cluster(
    await startPostgres(),
    await startTestSandbox({ startAt: undefined }),
    options,
  );
  try {
    await runSql(cluster.postgres.url, 'create role csf_owner login; create role csf_app login');
    await runSql(cluster.postgres.url, 'create database csf owner csf_owner');
    await cluster.mustRun(['migrate', '--app-role', 'csf_app'], {
      DATABASE_URL: cluster.databaseUrl('csf_owner'),
    });
    return cluster;
  } catch (error) {
    await cluster.close();
    throw error;
  }
}
