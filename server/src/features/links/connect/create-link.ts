import type { LinkDetail, NewLink } from '@csf/contract/links/schemas';
import { addToCount, clearCount } from '../../../platform/counters';
import { AppError } from '../../../platform/errors';
import type { Errand } from '../../../platform/proceeding';
import { linkableOrgs } from '../../../providers/mydata/consent/consent-document';
import { hasFault } from '../../../providers/mydata/faults';
import { refusalOf } from '../../../providers/mydata/refusals';
import type { Org } from '../../../providers/mydata/types';
import { removeNotices } from '../../notices/service';
import { revokeJob } from '../life/revocation';
import { readLinkDetail } from '../present';
import { type Attempt, type Connection, connectTo } from './connection';
import { prepareAttempts } from './proofs';
import { type Connected, findPlaceForLink, saveLink } from './save-link';

/**
 * Connects every business at once. The first must work. A bank's card business may fail, and then
 * waits among the link's pending industries.
 */
async function connectAll(
  call: Errand<LinkDetail>,
  orgs: Org[],
  attempts: Attempt[],
  linkId: string | undefined,
): Promise<Omit<Connected, 'institutionId'>> {
  const results = await Promise.allSettled(
    attempts.map((attempt) => connectTo(call, attempt, linkId)),
  );
  const connections: Connection[] = [];
  const strangeTo = new Set<Org | undefined>();
  let refusal: unknown;
  for (const [index, result] of results.entries()) {
    if (result.status === 'fulfilled') connections.push(result.value);
    else if (hasFault(result.reason, 'no_customer')) strangeTo.add(attempts[index]?.org);
    else if (index === 0) throw refusalOf(call.context, result.reason);
    else refusal = refusalOf(call.context, result.reason);
  }
  // Nothing held is not the truth while a business has yet to answer.
  if (refusal && connections.every(({ survey }) => survey.readings.length === 0)) throw refusal;
  if (connections.length === 0) throw new AppError('link_nothing_held');
  return {
    connections,
    industries: orgs.filter((org) => !strangeTo.has(org)).map((org) => org.industry),
  };
}

async function connect(call: Errand<LinkDetail>, request: NewLink): Promise<LinkDetail> {
  const { context } = call;
  const { institutionId } = request;
  const orgs = await linkableOrgs(context, institutionId);
  const existing = await findPlaceForLink(context, context.db, call.member, institutionId);
  const { attempts, spend } = await prepareAttempts(call, request, orgs);
  let unclaimed = attempts;
  try {
    const connected = await connectAll(call, orgs, attempts, existing?.id);
    let claimed: Connection[] = [];
    const link = await call.commit(async (tx, member) => {
      await spend(tx);
      await removeNotices(
        context,
        tx,
        member,
        (notice) => notice.kind === 'link_failed' && notice.institutionId === institutionId,
      );
      const linkId = await saveLink(context, tx, member, { institutionId, ...connected });
      // Not reached when an earlier reply is replayed.
      claimed = connected.connections;
      return readLinkDetail(tx, member, linkId, context.clock.now());
    });
    unclaimed = attempts.filter(({ id }) => !claimed.some((each) => each.id === id));
    return link;
  } finally {
    // Ends whatever tokens the link did not claim.
    const revocations = unclaimed.map(({ id }) => ({ revocationId: id }));
    if (revocations.length > 0) await context.jobs.enqueue(context.db, revokeJob, revocations);
  }
}

/** Links an institution, or reconnects it. One at a time, since each new consent kills the last. */
export async function createLink(call: Errand<LinkDetail>, request: NewLink): Promise<LinkDetail> {
  const { context, member } = call;
  const linking = { name: 'linking', windowMs: 2 * context.settings.REQUEST_DEADLINE_MS };
  const subject = `${member.id}:${request.institutionId}`;
  const { count } = await addToCount(context, context.db, linking, subject);
  if (count > 1) throw new AppError('link_in_progress');
  try {
    return await connect(call, request);
  } finally {
    await clearCount(context, context.db, linking, subject);
  }
}
