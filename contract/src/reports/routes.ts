import type { RouteTable } from '../route';

export const reportsRoutes = {} satisfies RouteTable;
