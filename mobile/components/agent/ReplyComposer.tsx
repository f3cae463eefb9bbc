import { MESSAGE_LIMIT } from '@csf/contract/inquiries/message';
import type { InquiryThread } from '@csf/contract/inquiries/schemas';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { MultilineField } from '@/components/form/TextField';
import { useReplyForm } from '@/hooks/agent/useReplyForm';
import { useText } from '@/hooks/useText';
import { agentText } from './words';

export function ReplyComposer({ inquiry }: { inquiry: InquiryThread }): ReactElement {
  const text = useText(agentText);
  const { form, send } = useReplyForm(inquiry);
  const { isDirty } = form.formState;
  const isClosed = inquiry.status === 'closed';
  return (
    <>
      {isClosed && <Banner tone="neutral" message={text.closed} />}
      {(!isClosed || isDirty) && (
        <Card>
          <MultilineField
            control={form.control}
            name="body"
            label={text.reply}
            limit={MESSAGE_LIMIT}
            readOnly={form.isSubmitting}
          />
          <Button
            label={text.sendReply}
            needsNetwork
            disabled={isClosed}
            loading={form.isSubmitting}
            onPress={send}
          />
        </Card>
      )}
      <LeaveGuard when={isDirty} />
    </>
  );
}
