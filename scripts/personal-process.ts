import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import type { DemoOptions } from './demo-process';
import { freePort } from './free-port';
import { CLI } from './paths';
import { startServerProcess, type ServerProcess } from './server-process';

export interface Finished {
  status: number | null;
  stdout: string;
  stderr: string;
}

export interface PersonalProcess {
  url: string;
  dataFolder: string;
  pid(): number | undefined;
  /** What it has printed and logged since it last started. */
  output(): string;
  /** The last set-up link that it has printed. */
  setupLink(): string;
  /** Runs one of its subcommands on the same folder, as in `run('backup', file)`. */
  run(...args: string[]): Promise<Finished>;
  /** Starts again on the same port and data. SIGKILL plays a crash. */
  restart(signal?: NodeJS.Signals, whileStopped?: () => Promise<unknown>): Promise<void>;
  /** Stops it and removes its data. */
  stop(): Promise<void>;
}

/** Runs the built `personal` on a free loopback port, with a throw-away data folder. */
export async function startPersonal({
  cli = CLI,
  env,
  nodeFlags = [],
  prepare,
}: DemoOptions = {}): Promise<PersonalProcess> {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const dataFolder = await mkdtemp(join(tmpdir(), 'csf-personal-'));
  await prepare?.(dataFolder);
  const command = [...nodeFlags, cli, 'personal', '--port', String(port), '--data', dataFolder];
  const settings = { DATABASE_URL: '', ...env };

  async function start(): Promise<ServerProcess> {
    const started = await startServerProcess(command, `${url}/health`, settings);
    while (!started.output().includes(url)) await pause(10);
    return started;
  }

  let server = await start();
  return {
    url,
    dataFolder,
    pid: () => server.pid,
    output: () => server.output(),
    setupLink() {
      const link = server
        .output()
        .match(/\S+\/setup\?code=\S+/g)
        ?.at(-1);
      if (!link) throw new Error('It has printed no set-up link.');
      return link;
    },
    async run(...args) {
      const child = spawn(process.execPath, [...command, ...args], {
        env: { ...process.env, ...settings },
      });
      const [stdout, stderr] = await Promise.all([
        text(child.stdout),
        text(child.stderr),
        once(child, 'close'),
      ]);
      return { status: child.exitCode, stdout, stderr };
    },
    async restart(signal, whileStopped) {
      await server.stop(signal);
      await whileStopped?.();
      server = await start();
    },
    async stop() {
      await server.stop();
      await rm(dataFolder, { recursive: true, force: true });
    },
  };
}
