import { DAY_MS, MINUTE_MS } from '@csf/contract/time/seoul';
import { later } from '../../../platform/clock';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { newId } from '../../../platform/db/ids';
import { defineJob, type Sweep } from '../../../platform/jobs/job';
import { currentOrg } from '../../../providers/mydata/portal/current-org';
import { hasFault, MyDataError } from '../../../providers/mydata/faults';
import { reportFault } from '../../../providers/mydata/refusals';
import { refreshTokens, revokeTokens } from '../../../providers/mydata/consent/tokens';
import type { RevocationRecord } from '../tables';
import {
  dropRevocation,
  dropRevocationsMadeBy,
  loadRevocation,
  saveRevocation,
  takeDueRevocations,
} from './repository';

const RETRY_MS = 10 * MINUTE_MS;
const GIVE_UP_MS = 30 * DAY_MS;

/** Writes tokens down to be revoked in a few minutes, unless a link claims them first. */
export async function holdForRevocation(
  context: Context,
  db: Db,
  id: string,
  record: RevocationRecord,
): Promise<void> {
  const now = context.clock.now();
  await saveRevocation(context, db, { id, dueAt: later(now, RETRY_MS), createdAt: now }, record);
}

/** Refreshes first: a lapsed access token would be answered "not valid" and leave its refresh token alive. */
async function revoke(context: Context, id: string, record: RevocationRecord): Promise<void> {
  const org = await currentOrg(context, record.org);
  let { tokens } = record;
  try {
    tokens = await refreshTokens(context, org, tokens, false);
    await holdForRevocation(context, context.db, id, { ...record, tokens });
  } catch (error) {
    if (!hasFault(error, 'consent_ended', 'other_person')) throw error;
  }
  await revokeTokens(context, org, tokens, record.cause);
}

export const revokeJob = defineJob<{ revocationId: string }>({
  name: 'links.revoke',
  needs: ['mydata'],
  lane: 'background',
  async run(context, { revocationId: id }, { isInShareOf }) {
    const record = await loadRevocation(context, id);
    if (!record) return;
    const party = `mydata:${record.org.institutionId}` as const;
    if (!isInShareOf(party)) return { moveTo: party };
    try {
      await revoke(context, id, record);
      await dropRevocation(context.db, id);
    } catch (error) {
      // The row stays, and the sweep tries it again.
      if (!(error instanceof MyDataError)) throw error;
      reportFault(context, error);
    }
  },
});

export async function revokeSoon(
  context: Context,
  tx: Db,
  record: RevocationRecord,
): Promise<void> {
  const revocationId = newId();
  await holdForRevocation(context, tx, revocationId, record);
  await context.jobs.enqueue(tx, revokeJob, { revocationId });
}

export const retryRevocations: Sweep = {
  name: 'links.revocations',
  needs: ['mydata'],
  everyMinutes: 1,
  async run(context) {
    const now = context.clock.now();
    const count = await dropRevocationsMadeBy(context.db, later(now, -GIVE_UP_MS));
    if (count > 0) context.log.error({ count }, 'revocations never confirmed');

    await context.db.transaction(async (tx) => {
      const due = await takeDueRevocations(tx, now, later(now, RETRY_MS));
      if (due.length > 0) await context.jobs.enqueue(tx, revokeJob, due);
    });
  },
};
