import { setMaxListeners } from 'node:events';
import { openBreakers } from '../breakers';
import type { Context } from '../context';
import type { Lane } from './job';
import type { ClaimedJob } from './queue';
import { runJob } from './run-job';
import { runDueSweeps } from './sweeps';

const POLL_MS = 250;
// Long enough for the transaction that enqueued a job to have committed, as a rule.
const WAKE_MS = 10;
const ALERT_EVERY_MS = 60_000;
const SWEEP_CHECK_MS = 30_000;

export interface Worker {
  stop(): Promise<void>;
}

interface Loop {
  wake(): void;
  stop(): Promise<void>;
}

/** Repeats a step, never two at once. Waking shortens the present wait or the next. */
function loop(context: Context, pauseMs: number, step: () => Promise<void>): Loop {
  let timer: NodeJS.Timeout | undefined;
  let running: Promise<void> | undefined;
  let isWoken = false;
  let isStopped = false;
  let alertedAt = -Infinity;

  function alert(error: unknown): void {
    if (performance.now() - alertedAt < ALERT_EVERY_MS) return;
    alertedAt = performance.now();
    context.log.error({ error }, 'worker step failed');
  }

  function turn(): void {
    isWoken = false;
    running = step()
      .catch(alert)
      .then(() => {
        running = undefined;
        if (!isStopped) timer = setTimeout(turn, isWoken ? WAKE_MS : pauseMs);
      });
  }

  turn();
  return {
    wake() {
      if (isWoken || isStopped) return;
      isWoken = true;
      if (running) return;
      clearTimeout(timer);
      timer = setTimeout(turn, WAKE_MS);
    },
    async stop() {
      isStopped = true;
      clearTimeout(timer);
      await running;
    },
  };
}

/** How many more jobs may start, by the tag of each party that has less than its whole share. */
function roomLeft(context: Context, share: number, running: ClaimedJob[]): Record<string, number> {
  const room: Record<string, number> = {};
  for (const { tag } of running) room[tag] = (room[tag] ?? share) - 1;
  for (const { party, isTrialDue } of openBreakers(context)) {
    const tag = context.jobs.tagOf(party);
    room[tag] = Math.min(room[tag] ?? share, isTrialDue ? 1 : 0);
  }
  return room;
}

/** A job that this process enqueues starts at once. Others, and delayed ones, wait for a poll. */
export function startWorker(context: Context, pollMs = POLL_MS): Worker {
  const { jobs, settings } = context;
  const shutdown = new AbortController();
  setMaxListeners(0, shutdown.signal);
  const running = new Map<ClaimedJob, Promise<void>>();

  /** Keeps each party's share of a lane filled. The rest of its jobs stay in the queue, untried. */
  function keepFilled(lane: Lane, share: number, pauseMs: number): Loop {
    const filling = loop(context, pauseMs, async () => {
      const inLane = [...running.keys()].filter((job) => job.lane === lane);
      for (const job of await jobs.claim(lane, share, { room: roomLeft(context, share, inLane) })) {
        const run = runJob(context, job, shutdown.signal).then(() => {
          running.delete(job);
          filling.wake();
        });
        running.set(job, run);
      }
    });
    return filling;
  }

  const lanes: Record<Lane, Loop> = {
    quick: keepFilled('quick', settings.JOB_CONCURRENCY, pollMs),
    bulk: keepFilled('bulk', settings.JOB_CONCURRENCY, pollMs),
    background: keepFilled('background', settings.BACKGROUND_CONCURRENCY, pollMs * 4),
  };
  const leasing = loop(context, (jobs.leaseSeconds * 1000) / 4, async () => {
    await jobs.renewLeases([...running.keys()]);
    await jobs.reclaim(jobs.leaseSeconds);
  });
  const sweeping = loop(context, SWEEP_CHECK_MS, () => runDueSweeps(context));
  jobs.on('enqueued', (lane) => lanes[lane].wake());

  return {
    async stop() {
      shutdown.abort();
      await Promise.all([...Object.values(lanes), sweeping].map((each) => each.stop()));
      await Promise.all(running.values());
      await leasing.stop();
    },
  };
}
