import { createMemoryVault } from '@/services/storage/memory';
import { startSession } from '@/store/session-thunks';
import { createStore, type AppStore, type Services } from '@/store/store';
import { createMemoryDeviceStore } from './device-store';
import type { FakeClient } from './fake-client';
import { aUser } from './fixtures';
import { createMemoryTokenStore } from './token-store';

/** A member's store, with no screen on it. */
export async function signedIn(client: FakeClient): Promise<Services & { store: AppStore }> {
  const services: Services = {
    client,
    tokens: createMemoryTokenStore(),
    vault: createMemoryVault(),
    deviceStore: createMemoryDeviceStore(),
    onMemberChange: () => undefined,
  };
  const store = createStore(services, {});
  await store.dispatch(
    startSession({ user: aUser(), accessToken: 'access', refreshToken: 'refresh' }),
  );
  return { ...services, store };
}
