import { setMaxListeners } from 'node:events';
import type { Context } from '../context';
import { type Lane, LANES } from './job';
import type { ClaimedJob } from './queue';
import { runJob } from './run-job';
import { runDueSweeps } from './sweeps';

const POLL_MS = 250;
// Long enough for the transaction that enqueued a job to have committed, as a rule.
const WAKE_MS = 10;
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

  function turn(): void {
    isWoken = false;
    running = step()
      .catch((error: unknown) => context.log.warn({ error }, 'worker step failed'))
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
  const running = new Map<ClaimedJob, Promise<void>>();

  async function fill(lane: Lane): Promise<void> {
    const free =
      settings.JOB_CONCURRENCY - [...running.keys()].filter((job) => job.lane === lane).length;
    if (free === 0) return;
    for (const job of await jobs.claim(lane, free)) {
      const run = runJob(context, job, shutdown.signal).then(() => {
        running.delete(job);
        claiming.wake();
      });
      running.set(job, run);
    }
  }

  const claiming = loop(context, POLL_MS, async () => {
    for (const lane of LANES) await fill(lane);
  });
  const leasing = loop(context, (jobs.leaseSeconds * 1000) / 4, async () => {
    await jobs.renewLeases([...running.keys()]);
    await jobs.reclaim(jobs.leaseSeconds);
  });
  const sweeping = loop(context, SWEEP_CHECK_MS, () => runDueSweeps(context));
  jobs.on('enqueued', claiming.wake);

  return {
    async stop() {
      shutdown.abort();
      await Promise.all([claiming.stop(), sweeping.stop()]);
      await Promise.all(running.values());
      await leasing.stop();
    },
  };
}
