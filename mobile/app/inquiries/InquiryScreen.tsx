import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Page } from '@/components/base/Page';
import { QueryState, shownData } from '@/components/base/States';
import { Text } from '@/components/base/Text';
import { CloseInquiryButton } from '@/components/inquiries/CloseInquiryButton';
import { SupportHoursBanner } from '@/components/inquiries/SupportHoursBanner';
import { Thread } from '@/components/inquiries/Thread';
import { inquiryText } from '@/components/inquiries/words';
import { useMarkRead } from '@/hooks/useMarkRead';
import { usePolling } from '@/hooks/usePolling';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useInquiryQuery } from '@/services/api/inquiries';

export function InquiryScreen({ route, navigation }: ScreenProps<'Inquiry'>): ReactElement {
  const text = useText(inquiryText);
  const query = useInquiryQuery({ params: { id: route.params.id } });
  const status = shownData(query)?.status;
  // An answered inquiry can still get further replies.
  usePolling(query, 'person', status === 'open' || status === 'answered');
  useMarkRead(route.params.id, shownData(query)?.replies.length);
  return (
    <Page title={text.threadTitle} query={query}>
      <QueryState query={query}>
        {(thread) => (
          <>
            <Thread thread={thread} />
            {thread.status === 'open' && <SupportHoursBanner />}
            {thread.status !== 'closed' && (
              <Card>
                <Text variant="small" color="muted" align="center">
                  {text.next[thread.status]}
                </Text>
                <CloseInquiryButton id={thread.id} />
              </Card>
            )}
            {thread.status !== 'open' && (
              <Button
                variant="text"
                label={text.writeAnother}
                onPress={() => navigation.replace('InquiryCompose')}
              />
            )}
          </>
        )}
      </QueryState>
    </Page>
  );
}
