import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import pLimit, { type LimitFunction } from 'p-limit';
import { Piscina } from 'piscina';
import { isBundled } from '../assets';
import type { Context, Resource } from '../context';
import { AppError } from '../errors';
import { Turns } from '../turns';
import type { Outcome } from './handler';

/** At least two, so that one member's file never holds the only thread. */
const THREADS = Math.min(4, Math.max(2, availableParallelism() - 1));
const TIME_LIMIT_MS = 10_000;
const HEAP_LIMIT_MB = 512;
const IDLE_MS = 60_000;

export interface ThreadCall {
  /** One sender's tasks run one at a time, and each goes to the back of everyone's queue. */
  sender: string;
  signal: AbortSignal;
}

interface Pool {
  threads: Piscina;
  freeThread: LimitFunction;
  turns: Turns;
}

const pool: Resource<Pool> = {
  open: () => ({
    threads: new Piscina({
      minThreads: 0,
      maxThreads: THREADS,
      idleTimeout: IDLE_MS,
      atomics: 'disabled',
      recordTiming: false,
      resourceLimits: { maxOldGenerationSizeMb: HEAP_LIMIT_MB, maxYoungGenerationSizeMb: 16 },
    }),
    freeThread: pLimit(THREADS),
    turns: new Turns(),
  }),
  close: ({ threads }) => threads.destroy(),
};

function start<Output>(
  threads: Piscina,
  source: URL,
  input: unknown,
  signal?: AbortSignal,
): Promise<Outcome<Output>> {
  if (isBundled) {
    const built = source.pathname.replace(/^.*\/(.*)\.ts$/, 'threads/$1.js');
    return threads.run(input, { filename: fileURLToPath(new URL(built, import.meta.url)), signal });
  }
  const filename = fileURLToPath(new URL('from-source.js', import.meta.url));
  return threads.run({ source: source.href, input }, { filename, signal });
}

/** Runs a `*.thread.ts` file in a thread that then ends, and so gives its memory back. */
export async function inPassingThread(source: URL, input: unknown): Promise<void> {
  const threads = new Piscina({ minThreads: 0, maxThreads: 1, atomics: 'disabled' });
  await start(threads, source, input).finally(() => threads.destroy());
}

function isOutOfMemory(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY';
}

/**
 * A function that runs the default export of a `*.thread.ts` file off the event loop, within limits
 * of time and memory. It is for opening what members send.
 */
export function offLoop<Input, Output>(
  source: URL,
  timeLimitMs = TIME_LIMIT_MS,
): (context: Pick<Context, 'use'>, input: Input, call: ThreadCall) => Promise<Output> {
  async function run(
    threads: Piscina,
    input: Input,
    signal: AbortSignal,
  ): Promise<Outcome<Output>> {
    signal.throwIfAborted();
    const tooLong = AbortSignal.timeout(timeLimitMs);
    try {
      return await start(threads, source, input, AbortSignal.any([signal, tooLong]));
    } catch (error) {
      signal.throwIfAborted();
      if (tooLong.aborted || isOutOfMemory(error)) throw new AppError('file_too_demanding');
      throw error;
    }
  }

  return async (context, input, { sender, signal }) => {
    const { threads, freeThread, turns } = context.use(pool);
    const outcome = await turns.take(sender, () => freeThread(run, threads, input, signal));
    if ('refusal' in outcome) throw new AppError(outcome.refusal, outcome.details);
    return outcome.output;
  };
}
