import type { RouteTable } from '../route';

export const agentRoutes = {} satisfies RouteTable;
