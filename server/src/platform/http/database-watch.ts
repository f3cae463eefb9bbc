import { MINUTE_MS } from '@csf/contract/time/seoul';
import { sql } from 'drizzle-orm';
import type { Context, Resource } from '../context';
import { AppError } from '../errors';

const PROBE_MS = 2_000;
const MARGIN_MS = 500;
const DISK_FULL_MS = 5 * MINUTE_MS;

const diskFull: Resource<{ until: number }> = { open: () => ({ until: 0 }) };

export function noteDiskFull(context: Context): void {
  context.use(diskFull).until = context.clock.now().getTime() + DISK_FULL_MS;
}

/** A frozen database keeps its connections open and enforces none of its own timeouts. */
function probeDatabase({ db }: Context): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AppError('service_unavailable')), PROBE_MS);
    void db
      .execute(sql`select 1`)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/**
 * A full disk is told but is not "unready": every process shares it, so a load balancer would drop
 * them all while reads still work. Only a refused write shows it, as a probe's small one would fit.
 */
export async function readiness(context: Context): Promise<{ status: 'ready' | 'disk_full' }> {
  await probeDatabase(context);
  const isFull = context.clock.now().getTime() < context.use(diskFull).until;
  return { status: isFull ? 'disk_full' : 'ready' };
}

/**
 * Work that nears the request's deadline is given up if the database does not answer, and only then.
 * Work that may run longer, such as an upload, is looked at again as often.
 */
export function whileDatabaseAnswers<Result>(
  context: Context,
  work: Promise<Result>,
): Promise<Result> {
  const deadlineMs = context.settings.REQUEST_DEADLINE_MS;
  const patienceMs = Math.max(deadlineMs - PROBE_MS - MARGIN_MS, deadlineMs / 2);
  let timer: NodeJS.Timeout;
  return new Promise<Result>((resolve, reject) => {
    timer = setInterval(() => probeDatabase(context).catch(reject), patienceMs);
    work.then(resolve, reject);
  }).finally(() => clearInterval(timer));
}
