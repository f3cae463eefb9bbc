import type { Screens } from '@/navigation/types';
import { SearchScreen } from './SearchScreen';
import { TransactionScreen } from './TransactionScreen';
import { TrendsScreen } from './TrendsScreen';

export const transactionsScreens = {
  Search: SearchScreen,
  Transaction: TransactionScreen,
  Trends: TrendsScreen,
} satisfies Screens;
