import type { Screens } from '@/navigation/types';
import { ProductsScreen } from './ProductsScreen';

export const productsScreens = { Products: ProductsScreen } satisfies Screens;
