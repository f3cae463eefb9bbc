import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { ROOT } from './paths';

/** A failure that its message explains, so that no stack trace is printed. */
export class ScriptError extends Error {}

/** Runs a program to its end, from the repository's root unless told otherwise. */
export async function run(
  program: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const child = spawn(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  });
  await once(child, 'exit');
  if (child.exitCode !== 0) throw new ScriptError(`Failed: ${program} ${args.join(' ')}`);
}

export function hasEnded(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function stopProcess(
  child: ChildProcess,
  signal: NodeJS.Signals = 'SIGTERM',
): Promise<void> {
  if (hasEnded(child)) return;
  child.kill(signal);
  await once(child, 'exit');
}

export async function runScript(main: (args: string[]) => Promise<void>): Promise<void> {
  try {
    await main(process.argv.slice(2));
  } catch (error) {
    console.error(error instanceof ScriptError ? error.message : error);
    process.exitCode = 1;
  }
}
