import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { AppError } from '../errors';

const PROBE_MS = 2_000;
const MARGIN_MS = 500;

/** A frozen database keeps its connections open and enforces none of its own timeouts. */
export function probeDatabase({ db }: Context): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AppError('service_unavailable')), PROBE_MS);
    void db
      .execute(sql`select 1`)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Work that nears the request's deadline is given up if the database does not answer, and only then. */
export function whileDatabaseAnswers<Result>(
  context: Context,
  work: Promise<Result>,
): Promise<Result> {
  const deadlineMs = context.settings.REQUEST_DEADLINE_MS;
  const patienceMs = Math.max(deadlineMs - PROBE_MS - MARGIN_MS, deadlineMs / 2);
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => probeDatabase(context).catch(reject), patienceMs);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
