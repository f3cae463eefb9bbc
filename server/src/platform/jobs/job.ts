import type { Need } from '@csf/contract/config/offering';
import type { Party } from '../breakers';
import type { Context } from '../context';

/** Short and long work that a member waits for, and work that nobody does. None holds up another. */
export const LANES = ['quick', 'bulk', 'background'] as const;
export type Lane = (typeof LANES)[number];

/** Where a job waits. Each party has a share of every lane, and jobs that call none have one too. */
export interface Share {
  /** `quick` unless set. */
  lane?: Lane;
  party?: Party;
}

/** Ids only: the queue is not sealed. A job with a `memberId` is deleted with that member. */
export type JobData = Record<string, string | number | boolean | null | undefined>;

export interface Attempt {
  /** From 1. */
  number: number;
  /** Aborted at shutdown, after which the job runs again without losing an attempt. */
  signal: AbortSignal;
  /** Whether this run uses that party's share. */
  isInShareOf(party: Party): boolean;
}

/** Run again with a clean slate: after a delay, or at once in the share of the next party to call. */
export type Sequel = { againInSeconds: number } | { moveTo: Party };

/** A job runs at least once, so it must be safe to repeat. */
export interface Job<Data extends JobData> extends Share {
  name: string;
  /** Once any of these has been removed, a job that was left waiting gives up without running. */
  needs?: readonly Need[];
  /** How many failures in a row lead to `giveUp`. 8 unless set. */
  attempts?: number;
  /** The first wait after a failure; it doubles each time, with jitter. 2 unless set. */
  retrySeconds?: number;
  /** Throwing retries with back-off. */
  run(context: Context, data: Data, attempt: Attempt): Promise<Sequel | void>;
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
