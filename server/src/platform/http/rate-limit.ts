import { MINUTE_MS } from '@csf/contract/time/seoul';
import type { Context, Resource } from '../context';
import { addToCount } from '../counters';
import { AppError } from '../errors';

/**
 * Requests are counted here and reported to the database this many at a time, so that counting
 * costs no round trip. Each further process can let at most about this many extra through.
 */
const REPORT_EVERY = 20;
const REQUESTS = { name: 'requests', windowMs: MINUTE_MS };

interface Usage {
  own: number;
  others: number;
}

const thisMinute: Resource<{ minute: number; usage: Map<string, Usage> }> = {
  open: () => ({ minute: 0, usage: new Map() }),
};

async function report(context: Context, subject: string, usage: Usage): Promise<void> {
  const reported = usage.own;
  const { count } = await addToCount(context, context.db, REQUESTS, subject, REPORT_EVERY);
  usage.others = Math.max(usage.others, count - Math.max(reported, usage.own));
}

export function countRequest(context: Context, subject: string, limit: number): void {
  const window = context.use(thisMinute);
  const minute = Math.floor(context.clock.now().getTime() / MINUTE_MS);
  if (minute !== window.minute) Object.assign(window, { minute, usage: new Map() });

  const usage = window.usage.get(subject) ?? { own: 0, others: 0 };
  window.usage.set(subject, usage);
  if (usage.own + usage.others >= limit) {
    throw new AppError('rate_limited', {
      retryAt: new Date((minute + 1) * MINUTE_MS).toISOString(),
    });
  }
  usage.own += 1;
  if (usage.own % REPORT_EVERY === 0) {
    report(context, `${minute}:${subject}`, usage).catch((error: unknown) =>
      context.log.warn({ error }, 'request count not shared'),
    );
  }
}

/** Many members can share an address, so one route's traffic never uses up another's. */
export function countAtAddress(context: Context, address: string, route: string): void {
  countRequest(context, `${address} ${route}`, context.settings.ADDRESS_REQUESTS_PER_MINUTE);
}
