import type { RouteTable } from '../route';

export const raiseRoutes = {} satisfies RouteTable;
