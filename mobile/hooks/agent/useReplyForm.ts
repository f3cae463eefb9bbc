import { replyInput, type ReplyInput } from '@csf/contract/inquiries/schemas';
import { agentText } from '@/components/agent/words';
import { showToast } from '@/components/base/Toast';
import { useSendReplyMutation } from '@/services/api/agent';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';

interface ReplyForm {
  form: SchemaForm<ReplyInput, ReplyInput>;
  send: () => Promise<void>;
}

export function useReplyForm(id: string): ReplyForm {
  const text = useText(agentText);
  const form = useSchemaForm(replyInput, { body: '' });
  const [sendReply] = useSendReplyMutation();
  const send = form.submit(async (body) => {
    await sendReply({ params: { id }, body }).unwrap();
    form.reset();
    showToast(text.replySent);
  });
  return { form, send };
}
