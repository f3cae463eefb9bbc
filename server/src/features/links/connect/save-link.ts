import type { Industry } from '@csf/contract/links/schemas';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { newId } from '../../../platform/db/ids';
import { AppError } from '../../../platform/errors';
import type { Account } from '../../../platform/members/member';
import { removeNotices } from '../../notices/service';
import { applySurvey } from '../assets/apply-survey';
import { type Asset, isLive, loadAssets, saveAssets } from '../assets/repository';
import { endsSoon } from '../life/expiry';
import { dropRevocation } from '../life/repository';
import { revokeSoon } from '../life/revocation';
import { readAgain, termsOf } from '../life/terms';
import {
  damagedGrantIds,
  deleteGrant,
  type Grant,
  loadGrants,
  loadLinks,
  saveGrant,
  type StoredLink,
  upsertLink,
} from '../repository';
import { linkSettings } from '../settings';
import { publishLink } from '../publish/link';
import { standingAfter } from '../sync/finish';
import { shareOf, syncJob } from '../sync/job';
import { consentEnd } from '../sync/run';
import { verdictOfAssets } from '../sync/verdict';
import type { Connection } from './connection';

export interface Connected {
  institutionId: string;
  connections: Connection[];
  /** The businesses at which the member may hold something. */
  industries: Industry[];
}

/** The link to reconnect, if there is one. Refuses a new link past the limit. */
export async function findPlaceForLink(
  context: Context,
  db: Db,
  member: Account,
  institutionId: string,
): Promise<StoredLink | undefined> {
  const held = await loadLinks(db, member);
  const existing = held.find((link) => link.institutionId === institutionId);
  const limit = context.read(linkSettings).LINKS_PER_MEMBER;
  if (!existing && held.length >= limit) throw new AppError('link_limit_reached', { limit });
  return existing;
}

/** Removes the grants that are replaced or dead, and returns those that still stand. */
async function retireGrants(
  context: Context,
  tx: Db,
  member: Account,
  linkId: string,
  renewed: Industry[],
  industries: Industry[],
): Promise<Grant[]> {
  for (const id of await damagedGrantIds(tx, member, linkId)) await deleteGrant(tx, id);
  const standing: Grant[] = [];
  for (const grant of await loadGrants(tx, member, linkId)) {
    const { org, tokens } = grant;
    const isDead = grant.isRefused || consentEnd(grant.consent) <= context.clock.now();
    if (renewed.includes(org.industry)) {
      await deleteGrant(tx, grant.id);
    } else if (isDead || !industries.includes(org.industry)) {
      await deleteGrant(tx, grant.id);
      await revokeSoon(context, tx, { org, tokens, cause: 'withdrawn' });
    } else {
      standing.push(grant);
    }
  }
  return standing;
}

/** What the link has no more access to goes quiet, with its last figures. */
async function quietAssets(
  tx: Db,
  member: Account,
  linkId: string,
  granted: Industry[],
): Promise<void> {
  const held = await loadAssets(tx, member, { linkId });
  const ungranted = held.filter((asset) => isLive(asset) && !granted.includes(asset.industry));
  await saveAssets(
    tx,
    member,
    ungranted.map((asset): Asset => ({ ...asset, state: 'not_consented' })),
  );
}

/** Makes the link or renews it in place, and queues its history. Returns its id. */
export async function saveLink(
  context: Context,
  tx: Db,
  member: Account,
  connected: Connected,
): Promise<string> {
  const { institutionId, connections } = connected;
  const now = context.clock.now();
  const existing = await findPlaceForLink(context, tx, member, institutionId);
  if (!existing && connections.every(({ survey }) => survey.readings.length === 0)) {
    throw new AppError('link_nothing_held');
  }

  const id = existing?.id ?? newId();
  const renewed = connections.map(({ survey }) => survey.org.industry);
  const fresh = connections.map(({ survey: { org, lists }, ...access }): Grant => ({
    ...access,
    org,
    lists,
    isRefused: false,
  }));
  const grants = [
    ...fresh,
    ...(existing ? await retireGrants(context, tx, member, id, renewed, connected.industries) : []),
  ];
  const granted = grants.map(({ org }) => org.industry);
  const lasting = grants.filter((grant) => !endsSoon(grant.consent, now));
  const settled = [...renewed, ...lasting.map(({ org }) => org.industry)];
  const pendingIndustries = connected.industries.filter((industry) => !settled.includes(industry));
  const verdict = verdictOfAssets(connections.flatMap(({ survey }) => survey.errors));
  const syncId = newId();

  const state = {
    ...termsOf(member, { id, institutionId, pendingIndustries }, grants, now),
    ...standingAfter(verdict === 'expired' || verdict === 'postponed' ? 'unavailable' : verdict),
    failureCount: 0,
    syncId,
    runnerId: null,
    syncPhase: 'history',
    syncReason: 'user-consent',
    lastSyncAt: now,
    nextSyncAt: null,
  } as const;
  await upsertLink(tx, member, { id, institutionId, createdAt: now }, state);

  if (existing) {
    await readAgain(tx, member, id, renewed);
    await quietAssets(tx, member, id, granted);
    await removeNotices(context, tx, member, ({ targetId }) => targetId === id);
  }
  for (const grant of fresh) {
    await saveGrant(context, tx, member, id, grant);
    await dropRevocation(tx, grant.id);
  }
  for (const { survey } of connections) await applySurvey(tx, member, id, survey, now);
  await publishLink(context, tx, member, id);
  await context.jobs.enqueue(
    tx,
    syncJob,
    { memberId: member.id, linkId: id, syncId },
    shareOf({ institutionId }),
  );
  return id;
}
