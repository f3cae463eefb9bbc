import type { LinkFailure } from '@csf/contract/links/schemas';
import type { Db } from '../../../platform/db/database';
import { loadCursors } from '../history/repository';
import { isLive, loadAssets } from '../assets/repository';
import { expireLink } from '../life/expiry';
import {
  damagedGrantIds,
  type LinkChanges,
  loadGrants,
  type StoredLink,
  updateLink,
} from '../repository';
import { publishLink } from '../publish/link';
import type { Run } from './run';
import { planNextSync } from './schedule';
import type { Verdict } from './verdict';

type Party = Pick<Run, 'context' | 'member'>;

export function standingAfter(
  failure: LinkFailure | undefined,
): Pick<StoredLink, 'status' | 'failure'> {
  return failure ? { status: 'failed', failure } : { status: 'active', failure: null };
}

async function hasFailedAsset({ member }: Party, tx: Db, linkId: string): Promise<boolean> {
  const live = (await loadAssets(tx, member, { linkId })).filter(isLive);
  const failed = (await loadCursors(tx, member, linkId)).filter(
    ({ status }) => status === 'failed',
  );
  return live.some(
    ({ id, state }) => state === 'failed' || failed.some(({ holdingId }) => holdingId === id),
  );
}

/** Ends the running sync, and sets the link's status and the time of its next. */
export async function finishSync(
  party: Party,
  tx: Db,
  link: StoredLink,
  verdict: Verdict,
): Promise<void> {
  const { context, member } = party;
  if (verdict === 'expired' || (await damagedGrantIds(tx, member, link.id)).length > 0)
    return expireLink(context, tx, member, link);

  const trouble = verdict ?? ((await hasFailedAsset(party, tx, link.id)) ? 'bad_reply' : undefined);
  const failureCount = trouble ? link.failureCount + 1 : 0;
  const grants = await loadGrants(tx, member, link.id);
  const ending = {
    reason: link.syncReason,
    trouble,
    failureCount,
    backgroundSync: link.consent.backgroundSync,
    orgs: grants.map(({ org }) => org),
  } as const;
  const changes: LinkChanges = {
    ...(verdict !== 'postponed' && standingAfter(verdict)),
    ...planNextSync(ending, context.clock.now()),
    failureCount,
    syncPhase: null,
    syncId: null,
    runnerId: null,
  };
  await updateLink(tx, link.id, changes);
  await publishLink(context, tx, member, link.id);
}
