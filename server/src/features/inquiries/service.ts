import type { ReplyReceipt } from '@csf/contract/agent/schemas';
import type { InquiryReply, InquiryThread, ReplyInput } from '@csf/contract/inquiries/schemas';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { newId } from '../../platform/db/ids';
import { AppError, found } from '../../platform/errors';
import type { Account } from '../../platform/members/member';
import { addNotice } from '../notices/service';
import { findThread, insertReply, setStatus } from './repository';

export { findInquirer, listInquiryQueue } from './repository';

export async function readThread(db: Db, member: Account, id: string): Promise<InquiryThread> {
  return found(await findThread(db, member, id));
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
