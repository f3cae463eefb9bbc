import type { ReactElement } from 'react';
import { Desk } from '@/components/agent/Desk';
import { ReplyComposer } from '@/components/agent/ReplyComposer';
import { agentText } from '@/components/agent/words';
import { QueryState } from '@/components/base/States';
import { Thread } from '@/components/inquiries/Thread';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useAgentInquiryQuery } from '@/services/api/agent';

export function AgentInquiryScreen({ route }: ScreenProps<'AgentInquiry'>): ReactElement {
  const query = useAgentInquiryQuery({ params: { id: route.params.id } });
  return (
    <Desk title={useText(agentText).queues.inquiries}>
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
