import { type CommandOptions, type CommandProcess, startCommand } from './command-process';

export interface Demo extends CommandProcess {
  sandboxUrl: string;
}

export async function startDemo(options: CommandOptions = {}): Promise<Demo> {
  const demo = await startCommand('demo', options);
  return { ...demo, sandboxUrl: `http://127.0.0.1:${demo.port + 1}` };
}
