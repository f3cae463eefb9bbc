import type { Need } from '@csf/contract/config/offering';
import type { Context } from '../context';

/** Long work has a lane of its own, so that it never holds up short work. */
export const MEMBER_LANES = ['quick', 'bulk'] as const;
/** Checks that nobody waits for: a narrow lane for each bureau. */
export const CHECK_LANES = ['KCB', 'NICE'] as const;
export const LANES = [...MEMBER_LANES, ...CHECK_LANES] as const;
export type Lane = (typeof LANES)[number];

/** Ids only: the queue is not sealed. A job with a `memberId` is deleted with that member. */
export type JobData = Record<string, string | number | boolean | null | undefined>;

export interface Attempt {
  /** From 1. */
  number: number;
  /** Aborted at shutdown, after which the job runs again without losing an attempt. */
  signal: AbortSignal;
}

/** A job runs at least once, so it must be safe to repeat. */
export interface Job<Data extends JobData> {
  name: string;
  lane?: Lane;
  /** Once any of these has been removed, a job that was left waiting gives up without running. */
  needs?: readonly Need[];
  /** How many failures in a row lead to `giveUp`. 8 unless set. */
  attempts?: number;
  /** The first wait after a failure; it doubles each time, with jitter. 2 unless set. */
  retrySeconds?: number;
  /** Throwing retries with back-off. Returning a delay runs it again with a clean slate. */
  run(context: Context, data: Data, attempt: Attempt): Promise<{ againInSeconds: number } | void>;
  /** Leaves a clear final state after the last failure. */
  giveUp?(context: Context, data: Data, error: unknown): Promise<void>;
}

export function defineJob<Data extends JobData>(job: Job<Data>): Job<Data> {
  return job;
}

/** Finds what has fallen due by `context.clock`. One worker runs it a period; it must be safe to repeat. */
export interface Sweep {
  name: string;
  everyMinutes: number;
  /** It does not run without these. */
  needs?: readonly Need[];
  run(context: Context): Promise<void>;
}
