import { DAY_MS, MINUTE_MS } from '@csf/contract/time/seoul';
import { LRUCache } from 'lru-cache';
import type { Context, Resource } from '../context';
import { addToCount } from '../counters';
import type { UnreadableValue } from '../crypto/vault';
import { withMember } from './member';

/** Built again from other rows, so that the member loses nothing. */
const DERIVED = ['summaries', 'month_digests', 'upcoming_habits'];
const TOLD = { name: 'damage', windowMs: 30 * DAY_MS };

const justMet: Resource<LRUCache<string, true>> = {
  open: () => new LRUCache({ max: 10_000, ttl: MINUTE_MS }),
};

/** Logs the row, and lets the features tell the member: once a month for each table. */
export function reportDamage(context: Context, memberId: string, error: UnreadableValue): void {
  const { log, features } = context;
  log.error({ memberId, error }, 'passing over a damaged row');
  const subject = `${memberId} ${error.table}`;
  if (DERIVED.includes(error.table) || context.use(justMet).has(subject)) return;
  context.use(justMet).set(subject, true);
  // Not awaited, since the reader that met the damage may be holding the member's lock.
  withMember(context, memberId, async (tx, member) => {
    if ((await addToCount(context, tx, TOLD, subject)).count > 1) return;
    for (const feature of features) await feature.onDamageFound?.(context, tx, member);
  }).catch((failure: unknown) => log.warn({ memberId, error: failure }, 'damage not told'));
}
