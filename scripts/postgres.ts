import { execFileSync, spawnSync, type SpawnOptions } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from './free-port';
import { run, ScriptError } from './run';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export interface Postgres {
  url: string;
  /** Stops without a checkpoint, as in a crash, and starts again. */
  crash(): Promise<void>;
  /** Stops the server and removes its data. */
  stop(): Promise<void>;
}

/** The folder that holds `initdb`, `pg_dump` and the rest. */
export function findPrograms(): string {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const debian = versions
    .sort()
    .reverse()
    .map((version) => join(DEBIAN_VERSIONS, version, 'bin'));
  const configured = spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' }).stdout?.trim();
  const folder = [...debian, configured].find((path) => path && existsSync(join(path, 'initdb')));
  if (!folder)
    throw new ScriptError('PostgreSQL is not installed (Debian: apt-get install postgresql).');
  return folder;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** Starts an empty PostgreSQL on a free loopback port. `settings` are those of postgresql.conf. */
export async function startPostgres(settings: Record<string, string> = {}): Promise<Postgres> {
  const programs = findPrograms();
  const user = unprivilegedUser();
  const port = await freePort();
  const folder = await mkdtemp(join(tmpdir(), 'csf-postgres-'));
  if (user) await chown(folder, user.uid, user.gid);

  const options: SpawnOptions = { ...user, cwd: folder, stdio: ['ignore', 'ignore', 'inherit'] };
  const call = (program: string, ...args: string[]): Promise<void> =>
    run(join(programs, program), ['--pgdata', folder, ...args], options);
  const flags = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    max_connections: 300,
    ...settings,
  }).map(([name, value]) => `-c ${name}=${value}`);

  await call(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  const start = (): Promise<void> =>
    call('pg_ctl', 'start', '--wait', '--log=server.log', `--options=${flags.join(' ')}`);
  const halt = (): Promise<void> => call('pg_ctl', 'stop', '--wait', '--mode=immediate');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crash: () => halt().then(start),
    async stop() {
      await halt();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
