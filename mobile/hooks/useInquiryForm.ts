import { inquiryInput, type InquiryInput } from '@csf/contract/inquiries/schemas';
import { showToast } from '@/components/base/Toast';
import { inquiryText } from '@/components/inquiries/words';
import { useSendInquiryMutation } from '@/services/api/inquiries';
import { useSchemaForm, type SchemaForm } from './useSchemaForm';
import { useText } from './useText';

interface InquiryForm {
  form: SchemaForm<InquiryInput, InquiryInput>;
  send: () => Promise<void>;
}

export function useInquiryForm(onSent: (id: string) => void): InquiryForm {
  const text = useText(inquiryText);
  const form = useSchemaForm(inquiryInput, { body: '' });
  const [sendInquiry] = useSendInquiryMutation();
  const send = form.submit(async (body) => {
    const { id } = await sendInquiry({ body }).unwrap();
    showToast(text.sent);
    onSent(id);
  });
  return { form, send };
}
