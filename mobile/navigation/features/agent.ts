import type { QueueView } from '@csf/contract/agent/schemas';
import type { Places } from '../place';

export type AgentParams = {
  AgentConsole: undefined;
  AgentInquiry: { id: string; view?: QueueView };
  AgentReport: { id: string; view?: QueueView };
};

export const agentPlaces: Places<AgentParams> = {
  AgentConsole: { path: 'agent', audience: 'account', needs: ['identity'] },
  AgentInquiry: { path: 'agent/inquiries/:id', audience: 'account', needs: ['identity'] },
  AgentReport: { path: 'agent/reports/:id', audience: 'account', needs: ['identity'] },
};
