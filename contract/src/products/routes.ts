import type { RouteTable } from '../route';
import { productPage, productQuery } from './schemas';

export const productsRoutes = {
  'GET /products': {
    summary: 'Deposits, savings plans or loans matched to the member, best rate first',
    access: 'member',
    query: productQuery,
    reply: productPage,
  },
} satisfies RouteTable;
