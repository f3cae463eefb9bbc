import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { type CommandOptions, type CommandProcess, startCommand } from './command-process';

interface Finished {
  status: number | null;
  stdout: string;
  stderr: string;
}

export interface PersonalProcess extends CommandProcess {
  /** The last set-up link that it has printed. */
  setupLink(): string;
  /** Runs one of its subcommands on the same folder, as in `run('backup', file)`. */
  run(...args: string[]): Promise<Finished>;
}

export async function startPersonal(options: CommandOptions = {}): Promise<PersonalProcess> {
  const env = { DATABASE_URL: '', ...options.env };
  const personal = await startCommand('personal', { ...options, env });
  return {
    ...personal,
    setupLink() {
      const link = personal
        .output()
        .match(/\S+\/setup\?code=\S+/g)
        ?.at(-1);
      if (!link) throw new Error('It has printed no set-up link.');
      return link;
    },
    async run(...args) {
      const child = spawn(process.execPath, [...personal.args, ...args], {
        env: { ...process.env, ...env },
      });
      const [stdout, stderr] = await Promise.all([
        text(child.stdout),
        text(child.stderr),
        once(child, 'close'),
      ]);
      return { status: child.exitCode, stdout, stderr };
    },
  };
}
