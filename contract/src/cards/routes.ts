import type { RouteTable } from '../route';

export const cardsRoutes = {} satisfies RouteTable;
