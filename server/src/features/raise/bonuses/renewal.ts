import { missingRequiredConsent } from '@csf/contract/consents/rules';
import { OPEN_ITEM_STATUSES } from '@csf/contract/raise/outcomes';
import type { Renewal } from '@csf/contract/raise/schemas';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import type { MemberCall } from '../../../platform/http/call';
import type { Account } from '../../../platform/members/member';
import type { Errand } from '../../../platform/proceeding';
import { refreshApproval, spendRecordsApproval } from '../../approvals/service';
import { removeNotices } from '../../notices/service';
import { loadFile, saveFile } from './file';
import { toRenewal } from '../overview';
import { findOpenRequest } from '../requests/repository';
import { cancelItems } from '../requests/requests';
import { tendFile } from './upkeep';

export async function startRenewal(call: Errand<Renewal>, approvalId: string): Promise<Renewal> {
  const { context } = call;
  await refreshApproval(context, call.member, approvalId, call.signal);
  return call.commit(async (tx, member) => {
    const file = await loadFile(tx, member);
    // A retry after a lost reply finds its own approval in place.
    if (file.renewal?.approvalId === approvalId) return toRenewal(file.renewal);

    const renewal = await spendRecordsApproval(context, tx, member, {
      approvalId,
      purpose: 'renewal',
    });
    await removeNotices(
      context,
      tx,
      member,
      ({ kind }) => kind === 'renewal_ended' || kind === 'renewal_not_started',
    );
    await tendFile(context, tx, member, { ...file, renewal });
    return toRenewal(renewal);
  });
}

/** Whatever an automatic request has not yet handed to the bureau stays here. */
export function stopRenewal(call: MemberCall<{ ok: true }>): Promise<{ ok: true }> {
  return call.commit(async (tx, member) => {
    const file = await loadFile(tx, member);
    if (file.renewal) await saveFile(tx, member, { ...file, renewal: null });
    const open = await findOpenRequest(tx, member);
    if (open?.automatic)
      await cancelItems(call.context, tx, member, open, ['collecting', 'submitting']);
    return { ok: true };
  });
}

/** Without the required consents nothing more is sent to the bureau, or asked of it. */
export async function stopWithoutConsent(context: Context, tx: Db, member: Account): Promise<void> {
  if (!missingRequiredConsent(member.consents)) return;
  const file = await loadFile(tx, member);
  if (file.renewal || file.owedSnapshot) {
    await saveFile(tx, member, { ...file, renewal: null, owedSnapshot: null });
  }
  const open = await findOpenRequest(tx, member);
  if (open) await cancelItems(context, tx, member, open, OPEN_ITEM_STATUSES);
}
