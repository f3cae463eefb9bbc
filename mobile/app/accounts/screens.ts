import type { Screens } from '@/navigation/types';
import { AccountScreen } from './AccountScreen';
import { AssetsScreen } from './AssetsScreen';

export const accountsScreens = { Assets: AssetsScreen, Account: AccountScreen } satisfies Screens;
