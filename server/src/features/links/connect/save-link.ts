import type { Industry, LinkConsent } from '@csf/contract/links/schemas';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { newId } from '../../../platform/db/ids';
import { AppError } from '../../../platform/errors';
import type { Account } from '../../../platform/members/member';
import { removeNotices } from '../../notices/service';
import { rewindCursors } from '../history/repository';
import { applySurvey } from '../assets/apply-survey';
import { type Asset, isLive, loadAssets, saveAssets } from '../assets/repository';
import { endsSoon, nextNoticeAt } from '../life/expiry';
import { dropRevocation, revokeSoon } from '../life/revocation';
import {
  deleteGrant,
  type Grant,
  institutionHashOf,
  loadGrants,
  loadLinks,
  saveGrant,
  type StoredLink,
} from '../repository';
import { linkSettings } from '../settings';
import { publishLink } from '../publish/link';
import { standingAfter } from '../sync/finish';
import { syncJob } from '../sync/job';
import { consentEnd } from '../sync/run';
import { verdictOfAssets } from '../sync/verdict';
import { links } from '../tables';
import type { Connection } from './connection';

export interface Connected {
  institutionId: string;
  connections: Connection[];
  /** The businesses that issued new tokens and so killed the old, even if they then failed. */
  reissued: Industry[];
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

function combineConsents(grants: Grant[]): LinkConsent {
  const consents = grants.map((grant) => grant.consent);
  const consentAt = (industry: Industry): LinkConsent | undefined =>
    grants.find(({ org }) => org.industry === industry)?.consent;
  return {
    endsOn: consents
      .map(({ endsOn }) => endsOn)
      .reduce((first, second) => (first < second ? first : second)),
    backgroundSync: consents.every(({ backgroundSync }) => backgroundSync),
    memos: consentAt('bank')?.memos ?? false,
    merchantNames: consentAt('card')?.merchantNames ?? false,
  };
}

/** Removes the grants that are replaced or dead, and returns those that still stand. */
async function retireGrants(
  context: Context,
  tx: Db,
  member: Account,
  linkId: string,
  reissued: Industry[],
): Promise<Grant[]> {
  const standing: Grant[] = [];
  for (const grant of await loadGrants(tx, member, linkId)) {
    const { org, tokens } = grant;
    const isDead = grant.isRefused || consentEnd(grant.consent) <= context.clock.now();
    if (reissued.includes(org.industry)) {
      await deleteGrant(tx, grant.id);
    } else if (isDead) {
      await deleteGrant(tx, grant.id);
      await revokeSoon(context, tx, { org, tokens, cause: 'withdrawn' });
    } else {
      standing.push(grant);
    }
  }
  return standing;
}

/** A renewed consent may add memos or names, so its year is read again. The ungranted go quiet. */
async function resetAssets(
  tx: Db,
  member: Account,
  linkId: string,
  renewed: Industry[],
  granted: Industry[],
): Promise<void> {
  const held = await loadAssets(tx, member, { linkId });
  const rewound = held.filter(({ industry }) => renewed.includes(industry));
  await rewindCursors(
    tx,
    rewound.map(({ id }) => id),
  );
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
    ...(existing ? await retireGrants(context, tx, member, id, connected.reissued) : []),
  ];
  const granted = grants.map(({ org }) => org.industry);
  const consent = combineConsents(grants);
  const lasting = grants.filter((grant) => !endsSoon(grant.consent, now));
  const settled = [...renewed, ...lasting.map(({ org }) => org.industry)];
  const pendingIndustries = connected.industries.filter((industry) => !settled.includes(industry));
  const verdict = verdictOfAssets(connections.flatMap(({ survey }) => survey.errors));
  const syncId = newId();

  const state = {
    sealed: member.vault.seal({ institutionId, consent, pendingIndustries }, links, id),
    ...standingAfter(verdict === 'expired' || verdict === 'postponed' ? 'unavailable' : verdict),
    failureCount: 0,
    syncId,
    runnerId: null,
    syncPhase: 'history',
    syncReason: 'user-consent',
    lastSyncAt: now,
    nextSyncAt: null,
    expiresAt: consentEnd(consent),
    nextNoticeAt: nextNoticeAt(consent, now),
  } as const;
  const identity = {
    id,
    memberId: member.id,
    institutionHash: institutionHashOf(member, institutionId),
    createdAt: now,
  };
  await tx
    .insert(links)
    .values({ ...identity, ...state })
    .onConflictDoUpdate({ target: links.id, set: state });

  if (existing) {
    await resetAssets(tx, member, id, renewed, granted);
    await removeNotices(context, tx, member, ({ targetId }) => targetId === id);
  }
  for (const grant of fresh) {
    await saveGrant(context, tx, member, id, grant);
    await dropRevocation(tx, grant.id);
  }
  for (const { survey } of connections) await applySurvey(tx, member, id, survey, now);
  await publishLink(context, tx, member, id);
  await context.jobs.enqueue(tx, syncJob, { memberId: member.id, linkId: id, syncId });
  return id;
}
