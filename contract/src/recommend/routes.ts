import type { RouteTable } from '../route';

export const recommendRoutes = {} satisfies RouteTable;
