import type { InquiryThread } from '@csf/contract/inquiries/schemas';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { InquiryStatusLine } from './InquiryCard';
import { inquiryText } from './words';

export function Thread({ thread }: { thread: InquiryThread }): ReactElement {
  const text = useText(inquiryText);
  const format = useFormat();
  return (
    <>
      <Card title={text.categories[thread.category]} gap="sm">
        <InquiryStatusLine inquiry={thread} />
        <Text selectable>{thread.body}</Text>
      </Card>
      {thread.replies.map((reply) => (
        <Card key={reply.id} gap="sm">
          <Row icon="headset" title={text.support} subtitle={format.dateTime(reply.at)} />
          <Text selectable>{reply.body}</Text>
        </Card>
      ))}
    </>
  );
}
