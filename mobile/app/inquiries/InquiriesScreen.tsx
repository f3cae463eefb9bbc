import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Page } from '@/components/base/Page';
import { EmptyState, QueryState, shownData } from '@/components/base/States';
import { InquiryCard } from '@/components/inquiries/InquiryCard';
import { SupportHoursBanner } from '@/components/inquiries/SupportHoursBanner';
import { inquiryText } from '@/components/inquiries/words';
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { itemsOf } from '@/services/api/endpoints';
import { useInquiriesInfiniteQuery } from '@/services/api/inquiries';

export function InquiriesScreen({ navigation }: ScreenProps<'Inquiries'>): ReactElement {
  const text = useText(inquiryText);
  const query = useInquiriesInfiniteQuery();
  const items = itemsOf(shownData(query));
  useRefetchOnReturn(query.refetch);
  return (
    <Page
      title={text.title}
      query={query}
      list={{
        items,
        paging: query,
        keyOf: (inquiry) => inquiry.id,
        renderItem: (inquiry) => (
          <InquiryCard
            inquiry={inquiry}
            onPress={() => navigation.navigate('Inquiry', { id: inquiry.id })}
          />
        ),
      }}
      footer={<Button label={text.write} onPress={() => navigation.navigate('InquiryCompose')} />}
    >
      <SupportHoursBanner />
      <QueryState query={query}>
        {() =>
          items.length === 0 && (
            <EmptyState icon="chatbubbles" title={text.emptyTitle} message={text.emptyMessage} />
          )
        }
      </QueryState>
    </Page>
  );
}
