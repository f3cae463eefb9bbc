import { inquiryInput, type InquiryInput } from '@csf/contract/inquiries/schemas';
import { useEffect } from 'react';
import { showToast } from '@/components/base/Toast';
import { inquiryText } from '@/components/inquiries/words';
import { useSendInquiryMutation } from '@/services/api/inquiries';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { keepInquiryDraft } from '@/store/drafts';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

interface InquiryForm {
  form: SchemaForm<InquiryInput, InquiryInput>;
  send: () => Promise<void>;
  /** Set once the server has the inquiry. */
  sentId: string | undefined;
  hasDraft: boolean;
  discard: () => void;
}

/** What is typed stays on the device until it is sent or given up. */
export function useInquiryForm(): InquiryForm {
  const text = useText(inquiryText);
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => state.drafts.inquiry);
  const form = useSchemaForm(inquiryInput, { body: '', ...draft });
  const [sendInquiry, { data: sent }] = useSendInquiryMutation();

  const { watch } = form;
  useEffect(
    () => watch((values) => void dispatch(keepInquiryDraft({ ...values }))).unsubscribe,
    [watch, dispatch],
  );
  const discard = (): void => void dispatch(keepInquiryDraft(null));

  const send = form.submit(async (body) => {
    await sendInquiry({ body }).unwrap();
    discard();
    showToast(text.sent);
  });
  return { form, send, sentId: sent?.id, hasDraft: Boolean(draft?.body), discard };
}
