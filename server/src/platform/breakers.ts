import type { ProviderName } from '@csf/contract/config/offering';
import type { Context, Resource } from './context';

/** A provider, or one of those who answer behind it: `records:telecom`, `mydata:kakaobank`. */
export type Party = ProviderName | `${ProviderName}:${string}`;

/** So many different members must fail, with no answer between, so that none opens it alone. */
const CALLERS_TO_OPEN = 5;
/** An open breaker lets a call through this often, even while the last still hangs. */
const TRIAL_EVERY_MS = 2000;
/** A failure that took this long kept its caller waiting. */
const STALL_MS = 3000;

interface Outage {
  callers: Set<string>;
  isStall: boolean;
  lastCallAt: number;
}

/** Each process judges by its own calls. A party is here from a failure until its next answer. */
const outages: Resource<Map<Party, Outage>> = { open: () => new Map() };

const nowOf = ({ clock }: Context): number => clock.now().getTime();
const isOpen = ({ callers }: Outage): boolean => callers.size >= CALLERS_TO_OPEN;

function isTrialDue(context: Context, { lastCallAt }: Outage): boolean {
  return Math.abs(nowOf(context) - lastCallAt) >= TRIAL_EVERY_MS;
}

export function openBreakers(context: Context): { party: Party; isTrialDue: boolean }[] {
  return [...context.use(outages)]
    .filter(([, outage]) => isOpen(outage))
    .map(([party, outage]) => ({ party, isTrialDue: isTrialDue(context, outage) }));
}

/** A request is spared the wait for a stalled party. A job is held in the queue, never midway. */
export function isRefusedAtOnce(context: Context, party: Party): boolean {
  const outage = context.use(outages).get(party);
  if (!outage || context.caller?.kind !== 'request') return false;
  return isOpen(outage) && outage.isStall && !isTrialDue(context, outage);
}

/** Notes that a call starts. A refusal is an answer too, and any answer closes the breaker. */
export function watchCall(context: Context, party: Party): (end: 'answered' | 'failed') => void {
  const all = context.use(outages);
  const startedAt = nowOf(context);
  const known = all.get(party);
  if (known) known.lastCallAt = startedAt;

  return (end) => {
    const outage = all.get(party) ?? { callers: new Set(), isStall: false, lastCallAt: startedAt };
    if (end === 'answered') {
      if (isOpen(outage)) context.log.info({ party }, 'breaker closed');
      all.delete(party);
      return;
    }
    all.set(party, outage);
    outage.isStall = nowOf(context) - startedAt >= STALL_MS;
    if (isOpen(outage)) return;
    outage.callers.add(context.caller?.id ?? 'server');
    if (isOpen(outage)) context.log.warn({ party }, 'breaker opened');
  };
}
