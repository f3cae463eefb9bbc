import type { ReplyReceipt } from '@csf/contract/agent/schemas';
import { nextOpening } from '@csf/contract/inquiries/hours';
import type {
  InquiryInput,
  InquiryReply,
  InquiryThread,
  ReplyInput,
  SupportHours,
} from '@csf/contract/inquiries/schemas';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { newId } from '../../platform/db/ids';
import { AppError, found } from '../../platform/errors';
import type { MemberCall } from '../../platform/http/call';
import type { Account } from '../../platform/members/member';
import { addNotice } from '../notices/service';
import { countOpen, findThread, insertInquiry, insertReply, setStatus } from './repository';
import { inquirySettings } from './settings';

export { findInquirer, listInquiries, listInquiryQueue } from './repository';

export function supportHours(context: Context): SupportHours {
  const hours = context.read(inquirySettings).SUPPORT_HOURS;
  return { ...hours, nextOpenAt: nextOpening(context.clock.now(), hours)?.toISOString() ?? null };
}

export async function readThread(db: Db, member: Account, id: string): Promise<InquiryThread> {
  return found(await findThread(db, member, id));
}

export function sendInquiry(
  call: MemberCall<InquiryThread>,
  input: InquiryInput,
): Promise<InquiryThread> {
  const limit = call.context.read(inquirySettings).OPEN_INQUIRIES_PER_MEMBER;
  return call.commit(async (tx, member) => {
    if ((await countOpen(tx, member)) >= limit) throw new AppError('inquiries_waiting', { limit });
    return { ...(await insertInquiry(tx, member, input, call.context.clock.now())), replies: [] };
  });
}

export function closeInquiry(call: MemberCall<InquiryThread>, id: string): Promise<InquiryThread> {
  return call.commit(async (tx, member) => {
    await setStatus(tx, member, id, 'closed');
    return readThread(tx, member, id);
  });
}

/** Call it with the member who asked locked. */
export async function addReply(
  context: Context,
  tx: Db,
  member: Account,
  { repliesSeen, ...reply }: ReplyInput & Pick<InquiryReply, 'inquiryId' | 'agentId'>,
): Promise<ReplyReceipt> {
  const { inquiryId } = reply;
  const { status, replies } = await readThread(tx, member, inquiryId);
  if (status === 'closed') throw new AppError('inquiry_closed');
  if (replies.length > (repliesSeen ?? Infinity)) throw new AppError('inquiry_changed');

  const receipt = { id: newId(), inquiryId, at: context.clock.now().toISOString() };
  await insertReply(tx, member, { ...reply, ...receipt });
  await setStatus(tx, member, inquiryId, 'answered');
  await addNotice(context, tx, member, { kind: 'inquiry_answered', targetId: inquiryId });
  return receipt;
}
