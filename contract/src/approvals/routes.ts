import type { RouteTable } from '../route';

export const approvalsRoutes = {} satisfies RouteTable;
