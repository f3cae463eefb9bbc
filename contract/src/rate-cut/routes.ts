import type { RouteTable } from '../route';

export const rateCutRoutes = {} satisfies RouteTable;
