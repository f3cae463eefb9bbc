import { nextOpening } from '@csf/contract/inquiries/hours';
import type { InquiryInput, InquiryThread, SupportHours } from '@csf/contract/inquiries/schemas';
import type { Context } from '../../platform/context';
import { AppError } from '../../platform/errors';
import type { MemberCall } from '../../platform/http/call';
import { countOpen, insertInquiry, setStatus } from './repository';
import { readThread } from './service';
import { inquirySettings } from './settings';

export function supportHours(context: Context): SupportHours {
  const hours = context.read(inquirySettings).SUPPORT_HOURS;
  return { ...hours, nextOpenAt: nextOpening(context.clock.now(), hours)?.toISOString() ?? null };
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
