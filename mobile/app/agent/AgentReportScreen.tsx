import type { ReactElement } from 'react';
import { Desk } from '@/components/agent/Desk';
import { ReportEditor } from '@/components/agent/ReportEditor';
import { agentText } from '@/components/agent/words';
import { QueryState } from '@/components/base/States';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useReportDraftQuery } from '@/services/api/agent';

export function AgentReportScreen({ route }: ScreenProps<'AgentReport'>): ReactElement {
  const query = useReportDraftQuery({ params: { id: route.params.id } });
  return (
    <Desk title={useText(agentText).queues.reports}>
      <QueryState query={query}>{(draft) => <ReportEditor draft={draft} />}</QueryState>
    </Desk>
  );
}
