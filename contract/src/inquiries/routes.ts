import type { RouteTable } from '../route';

export const inquiriesRoutes = {} satisfies RouteTable;
