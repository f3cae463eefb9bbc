import type { Language } from '@csf/contract/language';
import type { User } from '@csf/contract/members/schemas';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AppProviders } from '@/components/AppProviders';
import { AppNavigator } from '@/navigation/AppNavigator';
import { tabPaths, type StackParams } from '@/navigation/routes';
import type { Params, ScreenName } from '@/navigation/types';
import { createMemoryVault } from '@/services/storage/memory';
import { connectionChanged, initialDevice, type Preferences } from '@/store/device';
import { createStore, type AppStore } from '@/store/store';
import { createMemoryDeviceStore } from './device-store';
import { FakeClient } from './fake-client';
import { aUser } from './fixtures';
import { createMemoryTokenStore } from './token-store';

interface Options {
  client?: FakeClient;
  /** A verified, consenting member unless given. Null is a guest. */
  user?: User | null;
  /** English unless given. */
  language?: Language;
  preferences?: Partial<Preferences>;
  /** In place of one made from the options above. */
  store?: AppStore;
}

interface Rendered {
  client: FakeClient;
  store: AppStore;
  currentRoute: () => { name: string; params?: object } | undefined;
  /** Cuts the connection, keeping what has been fetched. */
  goOffline: () => void;
}

const navigation = createNavigationContainerRef<StackParams>();

/** Moves the clock, and lets whatever was waiting on it finish. */
export async function advance(ms: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

async function renderInApp(element: ReactElement, options: Options): Promise<Rendered> {
  const { client = new FakeClient(), user = aUser(), language = 'en' } = options;
  client.language = language;
  const tokens = createMemoryTokenStore(
    user && { memberId: user.id, accessToken: 'access', refreshToken: 'refresh' },
  );
  const preferences = { ...initialDevice.preferences, ...options.preferences };
  const store =
    options.store ??
    createStore(
      {
        client,
        tokens,
        vault: createMemoryVault(),
        deviceStore: createMemoryDeviceStore(),
        onMemberChange: () => undefined,
      },
      { session: { user }, device: { isOnline: true, systemLanguage: language, preferences } },
    );
  render(<AppProviders store={store}>{element}</AppProviders>);
  await advance(0);
  return {
    client,
    store,
    currentRoute: () => navigation.getCurrentRoute(),
    goOffline() {
      client.isReachable = false;
      act(() => void store.dispatch(connectionChanged(false)));
    },
  };
}

/** Opens a screen inside the real navigator and store, on the fake client. */
export function renderScreen<Name extends ScreenName>(
  name: Name,
  { params, ...options }: Options & { params?: Params[Name] } = {},
): Promise<Rendered> {
  const route = { name, params };
  const routes = name in tabPaths ? [{ name: 'Tabs', state: { routes: [route] } }] : [route];
  return renderInApp(<AppNavigator ref={navigation} initialState={{ routes }} />, options);
}

/** For a component that is no screen, and so draws no `Page`. */
export function renderComponent(element: ReactElement, options: Options = {}): Promise<Rendered> {
  return renderInApp(
    <NavigationContainer ref={navigation}>{element}</NavigationContainer>,
    options,
  );
}
