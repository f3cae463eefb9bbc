import type { Places } from '../place';

export type WelcomeParams = {
  Welcome: undefined;
};

export const welcomePlaces: Places<WelcomeParams> = {
  Welcome: { path: 'welcome', audience: 'guest' },
};
