import type { BankPage } from '@csf/contract/links/schemas';
import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AppState, Platform } from 'react-native';
import { isCodeToCome, isWebAddress, type BankWindow } from './bank-return';

// The deep link can arrive just after the app is back in front.
const RETURN_GRACE_MS = 1000;

function awaitReturn(redirectUri: string): Promise<string | null> {
  return new Promise((resolve) => {
    let heard: string | null = null;
    const finish = (url: string | null): void => {
      links.remove();
      states.remove();
      resolve(url);
    };
    const links = Linking.addEventListener('url', ({ url }) => {
      if (!url.startsWith(redirectUri)) return;
      heard = url;
      if (!isCodeToCome(url)) finish(url);
    });
    const states = AppState.addEventListener('change', (state) => {
      if (state === 'active') setTimeout(() => finish(heard), RETURN_GRACE_MS);
    });
  });
}

async function visit(page: BankPage, redirectUri: string): Promise<string | null> {
  const app = page.app?.[Platform.OS === 'ios' ? 'ios' : 'android'];
  const address = page.url ?? app?.openUrl ?? '';
  if (!app || isWebAddress(address)) {
    const result = await openAuthSessionAsync(address, redirectUri);
    return result.type === 'success' ? result.url : null;
  }
  await Linking.openURL(address).catch(() => Linking.openURL(app.installUrl));
  return awaitReturn(redirectUri);
}

/** The system's sign-in browser or the bank's own app, where we can see nothing that is typed. */
export function openBankWindow(): BankWindow {
  return { visit, close: () => undefined };
}
