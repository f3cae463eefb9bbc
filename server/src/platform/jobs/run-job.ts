import type { Context } from '../context';
import { UnreadableValue } from '../crypto/vault';
import { isDiskFull } from '../db/database';
import { isOffered, requireOffered } from '../offered';
import type { Job, JobData, Sequel } from './job';
import type { ClaimedJob } from './queue';

const DEFAULT_ATTEMPTS = 8;
/** A run whose worker died throws nothing. A job that keeps killing workers gets this many more. */
const SPARE_ATTEMPTS = 5;

type Outcome = 'done' | 'again' | 'moved' | 'retry' | 'gave_up';

function definitionOf({ features }: Context, name: string): Job<JobData> {
  const job = features.flatMap((feature) => feature.jobs ?? []).find((each) => each.name === name);
  if (!job) throw new Error(`No feature lists the job ${name}`);
  return job;
}

async function settle(
  { jobs }: Context,
  claimed: ClaimedJob,
  next: Sequel | void,
): Promise<Outcome> {
  if (!next) {
    await jobs.finish(claimed);
    return 'done';
  }
  if ('moveTo' in next) {
    await jobs.repeat({ ...claimed, tag: jobs.tagOf(next.moveTo) }, 0);
    return 'moved';
  }
  await jobs.repeat(claimed, next.againInSeconds);
  return 'again';
}

async function attempt(
  context: Context,
  claimed: ClaimedJob,
  signal: AbortSignal,
): Promise<Outcome> {
  const job = definitionOf(context, claimed.job);
  const number = claimed.failures + 1;
  const attempts = job.attempts ?? DEFAULT_ATTEMPTS;
  try {
    requireOffered(context, job.needs);
    if (number > attempts + SPARE_ATTEMPTS) throw new Error('The job never ran to its end');
    const next = await job.run(context, claimed.data, {
      number,
      signal,
      isInShareOf: (party) => claimed.tag === context.jobs.tagOf(party),
    });
    return await settle(context, claimed, next);
  } catch (error) {
    if (signal.aborted) {
      await context.jobs.repeat(claimed, 0);
      return 'again';
    }
    if (number < attempts && isOffered(context, job.needs)) throw error;
    context.log.error({ job: job.name, error }, 'job gave up');
    try {
      await job.giveUp?.(context, claimed.data, error);
    } catch (failure) {
      // No retry mends a damaged key, so the job would never end.
      if (!(failure instanceof UnreadableValue)) throw failure;
    }
    await context.jobs.finish(claimed);
    return 'gave_up';
  }
}

/** Never throws. If even the retry cannot be recorded, the job's lease runs out and it returns. */
export async function runJob(
  shared: Context,
  claimed: ClaimedJob,
  signal: AbortSignal,
): Promise<Outcome> {
  const id = String(claimed.data.memberId ?? JSON.stringify(claimed.data));
  const context: Context = { ...shared, caller: { kind: 'job', id, lane: claimed.lane } };
  const finish = context.metrics.jobs.startTimer({ job: claimed.job });
  const outcome = await attempt(context, claimed, signal).catch(async (error: unknown) => {
    context.log[isDiskFull(error) ? 'error' : 'warn']({ job: claimed.job, error }, 'job failed');
    await context.jobs.retry(claimed).catch(() => undefined);
    return 'retry' as const;
  });
  finish({ outcome });
  return outcome;
}
