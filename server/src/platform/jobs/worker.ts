import { setMaxListeners } from 'node:events';
import type { Context } from '../context';
import { CHECK_LANES, type Lane, MEMBER_LANES } from './job';
import type { ClaimedJob } from './queue';
import { runJob } from './run-job';
import { runDueSweeps } from './sweeps';

const POLL_MS = 250;
const CHECK_POLL_MS = 1000;
// Long enough for the transaction that enqueued a job to have committed, as a rule.
const WAKE_MS = 10;
const ALERT_EVERY_MS = 60_000;
const SWEEP_CHECK_MS = 30_000;
/** A quick job that has run this long is waiting on a provider, and makes room for another. */
const WAITING_AFTER_MS = 500;
const WAITING_PER_SLOT = 8;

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

export function startWorker(context: Context): Worker {
  const { jobs, settings } = context;
  const shutdown = new AbortController();
  setMaxListeners(0, shutdown.signal);
  const running = new Map<ClaimedJob, { run: Promise<void>; since: number }>();

  function freeSlots(lane: Lane, width: number): number {
    const inLane = [...running].filter(([job]) => job.lane === lane);
    const waiting = inLane.filter(
      ([, { since }]) => lane === 'quick' && performance.now() - since > WAITING_AFTER_MS,
    );
    return width - inLane.length + Math.min(waiting.length, width * WAITING_PER_SLOT);
  }

  /** Keeps up to `width` jobs running in each of these lanes. */
  function keepFilled(lanes: readonly Lane[], width: number, pauseMs: number): Loop {
    const filling = loop(context, pauseMs, async () => {
      for (const lane of lanes) {
        const free = freeSlots(lane, width);
        if (free <= 0) continue;
        for (const job of await jobs.claim(lane, free)) {
          const run = runJob(context, job, shutdown.signal).then(() => {
            running.delete(job);
            filling.wake();
          });
          running.set(job, { run, since: performance.now() });
        }
      }
    });
    return filling;
  }

  const claiming = keepFilled(MEMBER_LANES, settings.JOB_CONCURRENCY, POLL_MS);
  const checking = keepFilled(CHECK_LANES, settings.CHECK_CONCURRENCY, CHECK_POLL_MS);
  const leasing = loop(context, (jobs.leaseSeconds * 1000) / 4, async () => {
    await jobs.renewLeases([...running.keys()]);
    await jobs.reclaim(jobs.leaseSeconds);
  });
  const sweeping = loop(context, SWEEP_CHECK_MS, () => runDueSweeps(context));
  jobs.on('enqueued', claiming.wake);

  return {
    async stop() {
      shutdown.abort();
      await Promise.all([claiming.stop(), checking.stop(), sweeping.stop()]);
      await Promise.all([...running.values()].map(({ run }) => run));
      await leasing.stop();
    },
  };
}
