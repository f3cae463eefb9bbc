import { addDays, seoulInstant } from '@csf/contract/time/seoul';
import type { LinkConsent } from '@csf/contract/links/schemas';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { type Account, withMember } from '../../../platform/members/member';
import { currentOrg } from '../../../providers/mydata/portal/current-org';
import { type Session, TokenSession } from '../../../providers/mydata/wire/session';
import type { CallReason, Tokens } from '../../../providers/mydata/types';
import { revokeSoon } from '../life/revocation';
import { type Grant, loadGrants, loadLink, saveGrant, type StoredLink } from '../repository';

/** One runner's turn at a link's sync. */
export interface Run {
  context: Context;
  member: Account;
  linkId: string;
  runnerId: string;
  reason: CallReason;
  /** True when it follows a sync that failed or was cut short. */
  isRepeat?: boolean;
  signal: AbortSignal;
}

/** The link was removed, reconnected or taken over, so this run has nothing more to do. */
export class RunSuperseded extends Error {}

/** Every write of a run goes through here, so a run that has been shut out can change nothing. */
export async function write<Result>(
  run: Run,
  work: (tx: Db, link: StoredLink) => Promise<Result>,
): Promise<Result> {
  // A call that we cut short ourselves is no failure of the institution's, and is not recorded.
  run.signal.throwIfAborted();
  const done = await withMember(run.context, run.member.id, async (tx, member) => {
    const link = await loadLink(tx, member, run.linkId);
    return link?.runnerId === run.runnerId ? { result: await work(tx, link) } : undefined;
  });
  if (!done) throw new RunSuperseded();
  return done.result;
}

/** A consent holds through the whole of its last day. */
export function consentEnd({ endsOn }: LinkConsent): Date {
  return seoulInstant(endsOn < '9999' ? addDays(endsOn, 1) : endsOn);
}

/** Even a run that has been shut out must store new tokens, or end them if the grant has gone. */
async function keepTokens(
  { context, member, linkId }: Run,
  grant: Grant,
  tokens: Tokens,
): Promise<void> {
  const isKept = await withMember(context, member.id, async (tx) => {
    const current = (await loadGrants(tx, member, linkId)).find(({ id }) => id === grant.id);
    if (current) await saveGrant(context, tx, member, linkId, { ...current, tokens });
    return current !== undefined;
  });
  if (isKept) return;
  await context.db.transaction((tx) =>
    revokeSoon(context, tx, { org: grant.org, tokens, cause: 'withdrawn' }),
  );
  throw new RunSuperseded();
}

export async function openSession(run: Run, grant: Grant): Promise<Session> {
  const session = new TokenSession(run.context, {
    org: await currentOrg(run.context, grant.org),
    reason: run.reason,
    isRepeat: run.isRepeat,
    tokens: grant.tokens,
    neededUntil: consentEnd(grant.consent),
    signal: run.signal,
    onRefresh: (tokens) => keepTokens(run, grant, tokens),
  });
  await session.prepare();
  return session;
}
