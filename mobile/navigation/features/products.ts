import type { Places } from '../place';

export type ProductsParams = {
  Products: undefined;
};

export const productsPlaces: Places<ProductsParams> = {
  Products: { path: 'products', needs: ['products'] },
};
