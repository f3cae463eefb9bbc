import type { RouteTable } from '../route';

export const valuationsRoutes = {} satisfies RouteTable;
