import { INQUIRY_CATEGORIES } from '@csf/contract/inquiries/categories';
import { MESSAGE_LIMIT } from '@csf/contract/inquiries/message';
import { useEffect, type ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Page } from '@/components/base/Page';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { PickerField } from '@/components/form/PickerField';
import { MultilineField } from '@/components/form/TextField';
import { SupportHoursBanner } from '@/components/inquiries/SupportHoursBanner';
import { inquiryText } from '@/components/inquiries/words';
import { useInquiryForm } from '@/hooks/inquiries/useInquiryForm';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';

export function InquiryComposeScreen({ navigation }: ScreenProps<'InquiryCompose'>): ReactElement {
  const text = useText(inquiryText);
  const { form, send, sentId, hasDraft, discard } = useInquiryForm();
  useEffect(() => {
    if (sentId) navigation.replace('Inquiry', { id: sentId });
  }, [sentId, navigation]);
  const categories = INQUIRY_CATEGORIES.map((value) => ({ value, label: text.categories[value] }));
  return (
    <Page
      title={text.write}
      footer={<Button label={text.send} needsNetwork loading={form.isSubmitting} onPress={send} />}
    >
      <SupportHoursBanner />
      <Card gap="lg">
        <PickerField
          control={form.control}
          name="category"
          label={text.category}
          options={categories}
        />
        <MultilineField
          control={form.control}
          name="body"
          label={text.body}
          hint={text.bodyHint}
          limit={MESSAGE_LIMIT}
          readOnly={form.isSubmitting}
        />
      </Card>
      <LeaveGuard when={hasDraft && !sentId} onLeave={discard} />
    </Page>
  );
}
