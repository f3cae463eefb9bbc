import { useEffect, useState, type ReactElement } from 'react';
import { AppProviders } from '@/components/AppProviders';
import { AppNavigator } from '@/navigation/AppNavigator';
import { onFirstScreen } from '@/services/device/launch';
import { openStore } from '@/store/open-store';
import type { AppStore } from '@/store/store';

const opening = openStore();

export function App(): ReactElement | null {
  const [store, setStore] = useState<AppStore>();
  useEffect(() => {
    void opening.then(setStore);
  }, []);
  if (!store) return null;
  return (
    <AppProviders store={store}>
      <AppNavigator onReady={onFirstScreen} />
    </AppProviders>
  );
}
