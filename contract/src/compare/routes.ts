import type { RouteTable } from '../route';

export const compareRoutes = {} satisfies RouteTable;
