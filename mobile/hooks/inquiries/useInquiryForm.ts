import { inquiryInput, type InquiryInput } from '@csf/contract/inquiries/schemas';
import { showToast } from '@/components/base/Toast';
import { inquiryText } from '@/components/inquiries/words';
import { useSendInquiryMutation } from '@/services/api/inquiries';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';

interface InquiryForm {
  form: SchemaForm<InquiryInput, InquiryInput>;
  send: () => Promise<void>;
  /** Set once the server has the inquiry. Until then, leaving could lose the text. */
  sentId: string | undefined;
}

export function useInquiryForm(): InquiryForm {
  const text = useText(inquiryText);
  const form = useSchemaForm(inquiryInput, { body: '' });
  const [sendInquiry, { data: sent }] = useSendInquiryMutation();
  const send = form.submit(async (body) => {
    await sendInquiry({ body }).unwrap();
    showToast(text.sent);
  });
  return { form, send, sentId: sent?.id };
}
