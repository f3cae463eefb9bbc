import type { Places } from '../place';

export type AgentParams = {
  AgentConsole: undefined;
};

export const agentPlaces: Places<AgentParams> = {
  AgentConsole: { path: 'agent', audience: 'account' },
};
