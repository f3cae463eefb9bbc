import { missingRequiredConsent } from '@csf/contract/consents/rules';
import type { BureauName } from '@csf/contract/credit/schemas';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { defineJob } from '../../../platform/jobs/job';
import { type Account, identityOf, loadMember, withMember } from '../../../platform/members/member';
import { hasProvider } from '../../../platform/provider-settings';
import { bureausOf, softInquiry } from '../../../providers/bureau';
import { recordReport } from '../../credit/service';
import { loadFile, saveFile } from '../bonuses/repository';
import { type OwedSnapshot, type RaiseFile, recordsAt } from '../model';

export function mayInquire(context: Context, member: Account, bureau: BureauName): boolean {
  return (
    !missingRequiredConsent(member.consents) &&
    hasProvider(context, 'bureau') &&
    bureausOf(context).includes(bureau)
  );
}

/** The debt is on the file, so a job that runs twice still takes one snapshot. */
export const snapshotJob = defineJob<{ memberId: string; bureau?: BureauName }>({
  name: 'raise.snapshot',
  lane: 'background',
  needs: ['bureau'],
  attempts: 14,
  async run(context, { memberId, bureau = context.settings.BUREAU }, { signal }) {
    const asker = await loadMember(context, context.db, memberId);
    if (!asker || !mayInquire(context, asker, bureau)) return;
    const asked = recordsAt(await loadFile(context.db, asker), bureau).owedSnapshot;
    if (!asked) return;
    const report = await softInquiry(context, identityOf(asker).ci, signal, bureau);
    await withMember(context, memberId, async (tx, member) => {
      const file = await loadFile(tx, member);
      const records = recordsAt(file, bureau);
      const owed = records.owedSnapshot;
      // A decision that came meanwhile is newer than this report, and has a job of its own.
      if (!owed || owed.completes !== asked.completes) return;
      await recordReport(context, tx, member, report, owed.cause, owed);
      records.owedSnapshot = null;
      await saveFile(tx, member, file);
    });
  },
});

/** Has a snapshot taken in the background, if the member allows inquiries. The caller saves the file. */
export async function oweSnapshot(
  context: Context,
  tx: Db,
  member: Account,
  file: RaiseFile,
  bureau: BureauName,
  owed: OwedSnapshot,
): Promise<void> {
  if (!mayInquire(context, member, bureau)) return;
  recordsAt(file, bureau).owedSnapshot = owed;
  await context.jobs.enqueue(
    tx,
    snapshotJob,
    { memberId: member.id, bureau },
    { party: `bureau:${bureau}` },
  );
}
