import type { ReactElement } from 'react';
import { Desk } from '@/components/agent/Desk';

export function AgentConsoleScreen(): ReactElement {
  return <Desk />;
}
