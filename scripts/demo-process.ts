import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from './free-port';
import { CLI } from './paths';
import { startServerProcess, type ServerProcess } from './server-process';

export interface Demo {
  url: string;
  sandboxUrl: string;
  dataFolder: string;
  /** What it has printed and logged since it last started. */
  output(): string;
  /** Starts again on the same ports and data. SIGKILL plays a crash. */
  restart(signal?: NodeJS.Signals): Promise<void>;
  /** Stops it and removes its data. */
  stop(): Promise<void>;
}

export interface DemoOptions {
  /** Another copy of the built command, such as an installed one. */
  cli?: string;
  env?: NodeJS.ProcessEnv;
  nodeFlags?: string[];
  /** Fills the data folder before the first start. It is empty otherwise. */
  prepare?: (dataFolder: string) => Promise<void>;
}

/** Runs the built `demo` on free loopback ports, with a throw-away data folder. */
export async function startDemo({
  cli = CLI,
  env,
  nodeFlags = [],
  prepare,
}: DemoOptions = {}): Promise<Demo> {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const dataFolder = await mkdtemp(join(tmpdir(), 'csf-demo-'));
  await prepare?.(dataFolder);
  const args = [...nodeFlags, cli, 'demo', '--port', String(port), '--data', dataFolder];
  const start = (): Promise<ServerProcess> => startServerProcess(args, `${url}/health`, env);

  let server = await start();
  return {
    url,
    sandboxUrl: `http://127.0.0.1:${port + 1}`,
    dataFolder,
    output: () => server.output(),
    async restart(signal) {
      await server.stop(signal);
      server = await start();
    },
    async stop() {
      await server.stop();
      await rm(dataFolder, { recursive: true, force: true });
    },
  };
}
