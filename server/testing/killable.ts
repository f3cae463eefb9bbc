import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { startTestSandbox, type TestSandbox } from '@csf/sandbox/testing';
import { freePort } from '../../scripts/free-port';
import { type ServerProcess, startServerProcess } from '../../scripts/server-process';
import type { Environment } from '../src/platform/settings-group';
import { TestSystem } from './client';
import { createScratchDatabase, TEST_DATABASE_URL } from './database';
import { testEnvironment } from './environment';
import { fillStore } from './migrated';

const MAIN = fileURLToPath(new URL('killable-main.ts', import.meta.url));

export interface KillableServer extends TestSystem {
  /** It runs in this process, so it outlives every crash. Its clock is real time: do not move it. */
  sandbox: TestSandbox;
  /** Sends SIGKILL, and resolves once a new process answers at the same address. */
  crash(): Promise<void>;
  pid(): number | undefined;
  close(): Promise<void>;
}

export interface KillableOptions {
  settings?: Environment;
  /** A PostgreSQL server; `TEST_DATABASE_URL` unless set. Null asks for PGlite on disk. */
  databaseUrl?: string | null;
}

/** A server with its worker in a child process, for tests of what survives a crash. */
export async function startKillableServer({
  settings,
  databaseUrl = TEST_DATABASE_URL,
}: KillableOptions = {}): Promise<KillableServer> {
  const sandbox = await startTestSandbox({ startAt: undefined });
  const scratch = databaseUrl ? await createScratchDatabase(databaseUrl) : undefined;
  const folder = await mkdtemp(join(tmpdir(), 'csf-killable-'));
  if (!scratch) await fillStore(folder);
  const port = String(await freePort());
  const url = `http://127.0.0.1:${port}`;
  const environment = {
    ...testEnvironment(sandbox.url, url),
    JOB_LEASE_SECONDS: '3',
    ...settings,
    PORT: port,
    DATA_FOLDER: folder,
    DATABASE_URL: scratch?.url ?? '',
  };
  const start = (): Promise<ServerProcess> =>
    startServerProcess(['--import', 'tsx', MAIN], `${url}/health`, environment);

  let child = await start();
  return Object.assign(new TestSystem(url, sandbox.url), {
    sandbox,
    pid: () => child.pid,
    async crash() {
      await child.stop('SIGKILL');
      child = await start();
    },
    async close() {
      await child.stop('SIGKILL');
      await Promise.all([sandbox.close(), scratch?.drop(), rm(folder, { recursive: true })]);
    },
  });
}
