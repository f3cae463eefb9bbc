import { missingRequiredConsent } from '@csf/contract/consents/rules';
import type { SnapshotCause } from '@csf/contract/credit/schemas';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { defineJob } from '../../../platform/jobs/job';
import { type Account, identityOf, loadMember, withMember } from '../../../platform/members/member';
import { hasProvider } from '../../../platform/provider-settings';
import { softInquiry } from '../../../providers/bureau';
import { recordReport } from '../../credit/service';
import { loadFile, saveFile } from '../bonuses/file';
import type { RaiseFile } from '../model';

/** The debt is on the file, so a job that runs twice still takes one snapshot. */
export const snapshotJob = defineJob<{ memberId: string }>({
  name: 'raise.snapshot',
  needs: ['bureau'],
  attempts: 14,
  async run(context, { memberId }, { signal }) {
    const asker = await loadMember(context, context.db, memberId);
    if (!asker || !(await loadFile(context.db, asker)).owedSnapshot) return;
    const report = await softInquiry(context, identityOf(asker).ci, signal);
    await withMember(context, memberId, async (tx, member) => {
      const file = await loadFile(tx, member);
      if (!file.owedSnapshot) return;
      await recordReport(context, tx, member, report, file.owedSnapshot);
      await saveFile(tx, member, { ...file, owedSnapshot: null });
    });
  },
});

/** Has a snapshot taken in the background, if the member allows inquiries. The caller saves the file. */
export async function oweSnapshot(
  context: Context,
  tx: Db,
  member: Account,
  file: RaiseFile,
  cause: SnapshotCause,
): Promise<void> {
  if (missingRequiredConsent(member.consents) || !hasProvider(context, 'bureau')) return;
  file.owedSnapshot = cause;
  await context.jobs.enqueue(tx, snapshotJob, { memberId: member.id });
}
