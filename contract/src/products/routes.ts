import type { RouteTable } from '../route';

export const productsRoutes = {} satisfies RouteTable;
