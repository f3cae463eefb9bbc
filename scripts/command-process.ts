import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { freePort } from './free-port';
import { CLI } from './paths';
import { startServerProcess, type ServerProcess } from './server-process';

export interface CommandProcess {
  url: string;
  port: number;
  dataFolder: string;
  /** What Node was started with. */
  args: string[];
  pid(): number | undefined;
  /** What it has printed and logged since it last started. */
  output(): string;
  /** Starts again on the same port and data. SIGKILL plays a crash. */
  restart(signal?: NodeJS.Signals, whileStopped?: () => Promise<unknown>): Promise<void>;
  /** Stops it and removes its data. */
  stop(): Promise<void>;
}

export interface CommandOptions {
  /** Another copy of the built command, such as an installed one. */
  cli?: string;
  env?: NodeJS.ProcessEnv;
  nodeFlags?: string[];
  /** Fills the data folder before the first start. It is empty otherwise. */
  prepare?: (dataFolder: string) => Promise<void>;
}

/** Runs a built command on a free loopback port, with a throw-away data folder. */
export async function startCommand(
  command: 'demo' | 'personal',
  { cli = CLI, env, nodeFlags = [], prepare }: CommandOptions,
): Promise<CommandProcess> {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const dataFolder = await mkdtemp(join(tmpdir(), `csf-${command}-`));
  await prepare?.(dataFolder);
  const args = [...nodeFlags, cli, command, '--port', String(port), '--data', dataFolder];

  async function start(): Promise<ServerProcess> {
    const started = await startServerProcess(args, `${url}/health`, env);
    // It answers a moment before it prints its set-up link.
    while (command === 'personal' && !started.output().includes(url)) await pause(10);
    return started;
  }

  let server = await start();
  return {
    url,
    port,
    dataFolder,
    args,
    pid: () => server.pid,
    output: () => server.output(),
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
