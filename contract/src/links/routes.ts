import type { RouteTable } from '../route';

export const linksRoutes = {} satisfies RouteTable;
