import type { ReactElement } from 'react';
import { Desk } from '@/components/agent/Desk';
import { ReplyComposer } from '@/components/agent/ReplyComposer';
import { QueryState } from '@/components/base/States';
import { Thread } from '@/components/inquiries/Thread';
import type { ScreenProps } from '@/navigation/types';
import { useAgentInquiryQuery } from '@/services/api/agent';

export function AgentInquiryScreen({ route }: ScreenProps<'AgentInquiry'>): ReactElement {
  const query = useAgentInquiryQuery({ params: { id: route.params.id } });
  return (
    <Desk selected={{ ...route.params, queue: 'inquiries' }}>
      <QueryState query={query}>
        {(thread) => (
          <>
            <Thread thread={thread} />
            <ReplyComposer inquiry={thread} />
          </>
        )}
      </QueryState>
    </Desk>
  );
}
