import { replyInput, type InquiryThread, type ReplyInput } from '@csf/contract/inquiries/schemas';
import { useState } from 'react';
import { agentText } from '@/components/agent/words';
import { showToast } from '@/components/base/Toast';
import { useSendReplyMutation } from '@/services/api/agent';
import { isFailure, isRefusal } from '@/services/http/failure';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';

interface ReplyForm {
  form: SchemaForm<ReplyInput, ReplyInput>;
  send: () => Promise<void>;
}

export function useReplyForm({ id, replies }: InquiryThread): ReplyForm {
  const text = useText(agentText);
  const form = useSchemaForm(replyInput, { body: '' });
  const [sendReply] = useSendReplyMutation();
  // Held while a send's outcome is unknown: its retry must be the same request, or it goes twice.
  const [seenAtSend, setSeenAtSend] = useState<number>();
  const send = form.submit(async ({ body }) => {
    const repliesSeen = seenAtSend ?? replies.length;
    const { error } = await sendReply({ params: { id }, body: { body, repliesSeen } });
    setSeenAtSend(isFailure(error) && !isRefusal(error) ? repliesSeen : undefined);
    if (error) throw error;
    form.reset();
    showToast(text.replySent);
  });
  return { form, send };
}
