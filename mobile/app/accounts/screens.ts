import type { Screens } from '@/navigation/types';
import { AccountFormScreen } from './AccountFormScreen';
import { AccountScreen } from './AccountScreen';
import { AssetsScreen } from './AssetsScreen';

export const accountsScreens = {
  Assets: AssetsScreen,
  Account: AccountScreen,
  AccountForm: AccountFormScreen,
} satisfies Screens;
