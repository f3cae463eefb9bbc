import type { RouteTable } from '../route';

export const accountsRoutes = {} satisfies RouteTable;
