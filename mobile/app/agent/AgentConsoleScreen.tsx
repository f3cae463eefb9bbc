import type { ReactElement } from 'react';
import { Desk } from '@/components/agent/Desk';
import { Queues } from '@/components/agent/Queues';
import { agentText } from '@/components/agent/words';
import { Beside } from '@/components/base/Beside';
import { EmptyState } from '@/components/base/States';
import { useSession } from '@/hooks/useSession';
import { useText } from '@/hooks/useText';

export function AgentConsoleScreen(): ReactElement {
  const text = useText(agentText);
  const { user } = useSession();
  const idle = <EmptyState icon="headset" title={text.choose} message={text.logged} />;
  return (
    <Beside idle={user?.isAgent && idle}>
      <Desk title={text.title}>
        <Queues />
      </Desk>
    </Beside>
  );
}
