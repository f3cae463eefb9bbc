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
import { loadFile } from './repository';
import { keepFile, toRenewal } from '../summary';
import { findOpenRequests } from '../requests/repository';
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
    if (file.renewal) await keepFile(call.context, tx, member, { ...file, renewal: null });
    for (const open of await findOpenRequests(tx, member)) {
      if (open.automatic)
        await cancelItems(call.context, tx, member, open, ['collecting', 'submitting']);
    }
    return { ok: true };
  });
}

/** Without the required consents nothing more is sent to the bureau, or asked of it. */
export async function stopWithoutConsent(context: Context, tx: Db, member: Account): Promise<void> {
  if (!missingRequiredConsent(member.consents)) return;
  const file = await loadFile(tx, member);
  const owing = Object.values(file.bureaus).filter(({ owedSnapshot }) => owedSnapshot);
  for (const records of owing) records.owedSnapshot = null;
  if (file.renewal || owing.length > 0)
    await keepFile(context, tx, member, { ...file, renewal: null });
  for (const open of await findOpenRequests(tx, member)) {
    await cancelItems(context, tx, member, open, OPEN_ITEM_STATUSES);
  }
}
