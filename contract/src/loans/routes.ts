import type { RouteTable } from '../route';

export const loansRoutes = {} satisfies RouteTable;
