import type { PublishReceipt, QueueQuery, ReplyReceipt } from '@csf/contract/agent/schemas';
import type { Inquiry, InquiryThread, ReplyInput } from '@csf/contract/inquiries/schemas';
import type { ReportContent, ReportDraft, ReportRequest } from '@csf/contract/reports/schemas';
import type { Page } from '@csf/contract/route';
import { type Db, driverError } from '../../platform/db/database';
import { AppError, found } from '../../platform/errors';
import type { MemberCall, ReadCall } from '../../platform/http/call';
import { type Account, lockAccount } from '../../platform/members/member';
import { addReply, findInquirer, listInquiryQueue, readThread } from '../inquiries/service';
import {
  findRequester,
  listReportQueue,
  publishDraft,
  readDraft,
  saveDraft,
  type SeenDraft,
} from '../reports/service';
import { logAccess, logListing } from './repository';
import type { AgentAction } from './tables';

const DEADLOCK = '40P01';

/** An agent's only way to a member: through one inquiry or report, and with the access logged. */
async function reachOwner(
  call: ReadCall,
  tx: Db,
  action: AgentAction,
  id: string,
  findOwner: (db: Db, id: string) => Promise<string | undefined>,
): Promise<Account> {
  const userId = found(await findOwner(tx, id));
  const owner = found(await lockAccount(call.context, tx, userId));
  await logAccess(call, tx, action, [{ id, userId }]);
  return owner;
}

/** A draft holds what the bureau said, so it is reached only while its member consents. */
async function reachRequester(
  call: ReadCall,
  tx: Db,
  action: AgentAction,
  id: string,
): Promise<Account> {
  const owner = await reachOwner(call, tx, action, id, findRequester);
  if (owner.id === call.member.id) throw new AppError('report_is_own');
  if (!owner.consents.credit_query) throw new AppError('report_consent_withdrawn');
  return owner;
}

/**
 * A write locks the agent and then the owner, so two agents who write to each other's records can
 * deadlock. PostgreSQL then undoes one of the writes, and that one starts again.
 */
async function commitAcrossMembers<Reply>(
  call: MemberCall<Reply>,
  work: (tx: Db) => Promise<Reply>,
): Promise<Reply> {
  try {
    return await call.commit(work);
  } catch (error) {
    if (driverError(error).code !== DEADLOCK) throw error;
    if (call.signal.aborted) throw new AppError('timeout');
    return commitAcrossMembers(call, work);
  }
}

export function inquiryQueue(call: ReadCall, query: QueueQuery): Promise<Page<Inquiry>> {
  return call.transaction(async (tx) => {
    const page = await listInquiryQueue(call.context, tx, query);
    await logListing(call, tx, 'inquiry_listed', page.items);
    return page;
  });
}

export function openInquiry(call: ReadCall, id: string): Promise<InquiryThread> {
  return call.transaction(async (tx) => {
    const owner = await reachOwner(call, tx, 'inquiry_read', id, findInquirer);
    return readThread(tx, owner, id);
  });
}

export function answerInquiry(
  call: MemberCall<ReplyReceipt>,
  id: string,
  reply: ReplyInput,
): Promise<ReplyReceipt> {
  return commitAcrossMembers(call, async (tx) => {
    const owner = await reachOwner(call, tx, 'inquiry_answered', id, findInquirer);
    return addReply(call.context, tx, owner, { ...reply, inquiryId: id, agentId: call.member.id });
  });
}

export function reportQueue(call: ReadCall, query: QueueQuery): Promise<Page<ReportRequest>> {
  return call.transaction(async (tx) => {
    const page = await listReportQueue(call.context, tx, call.member.id, query);
    await logListing(call, tx, 'report_listed', page.items);
    return page;
  });
}

export function openReport(call: ReadCall, id: string): Promise<ReportDraft> {
  return call.transaction(async (tx) => {
    const owner = await reachRequester(call, tx, 'report_read', id);
    return readDraft(tx, owner, id);
  });
}

export function saveReport(
  call: MemberCall<ReportDraft>,
  edited: SeenDraft & ReportContent,
): Promise<ReportDraft> {
  return commitAcrossMembers(call, async (tx) => {
    const owner = await reachRequester(call, tx, 'report_saved', edited.id);
    return saveDraft(tx, owner, edited);
  });
}

export function publishReport(
  call: MemberCall<PublishReceipt>,
  seen: SeenDraft,
): Promise<PublishReceipt> {
  return commitAcrossMembers(call, async (tx) => {
    const owner = await reachRequester(call, tx, 'report_published', seen.id);
    return publishDraft(call.context, tx, owner, seen);
  });
}
