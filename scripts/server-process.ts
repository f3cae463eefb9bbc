import { spawn, type ChildProcess } from 'node:child_process';
import { setTimeout as pause } from 'node:timers/promises';
import { hasEnded, ScriptError, stopProcess } from './run';

const START_LIMIT_MS = 180_000;

export interface ServerProcess {
  pid: number | undefined;
  /** All that it has written to standard output and standard error. */
  output(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

async function answers(url: string): Promise<boolean> {
  try {
    const reply = await fetch(url, { signal: AbortSignal.timeout(5000) });
    await reply.arrayBuffer();
    return reply.ok;
  } catch {
    return false;
  }
}

/** False when the process ends, or the time runs out, before the address answers. */
export async function becomesReady(child: ChildProcess, url: string): Promise<boolean> {
  const deadline = Date.now() + START_LIMIT_MS;
  while (!hasEnded(child) && Date.now() < deadline) {
    if (await answers(url)) return true;
    await pause(100);
  }
  return false;
}

/** Starts a Node program, and resolves once `readyUrl` answers. */
export async function startServerProcess(
  args: string[],
  readyUrl: string,
  env: NodeJS.ProcessEnv = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, args, {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const chunks: Buffer[] = [];
  child.stdout.on('data', (chunk: Buffer) => chunks.push(chunk));
  child.stderr.on('data', (chunk: Buffer) => chunks.push(chunk));
  const output = (): string => Buffer.concat(chunks).toString();

  if (!(await becomesReady(child, readyUrl))) {
    await stopProcess(child, 'SIGKILL');
    throw new ScriptError(`${args.join(' ')} did not start:\n${output()}`);
  }
  return { pid: child.pid, output, stop: (signal) => stopProcess(child, signal) };
}
