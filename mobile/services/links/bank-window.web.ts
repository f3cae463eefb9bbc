import { openAuthSessionAsync } from 'expo-web-browser';
import { isWebAddress, type BankWindow } from './bank-return';

const WINDOW_NAME = 'bank-sign-in';

/** Browsers allow a pop-up only straight after a tap, so it opens empty and is filled later. */
export function openBankWindow(): BankWindow {
  const popup = window.open('', WINDOW_NAME, 'popup,width=440,height=780');
  return {
    async visit(page, redirectUri) {
      const address = page.url ?? page.app?.android.openUrl ?? '';
      if (!isWebAddress(address)) throw new Error('This bank signs in only in its app');
      const result = await openAuthSessionAsync(address, redirectUri, { windowName: WINDOW_NAME });
      return result.type === 'success' ? result.url : null;
    },
    close: () => popup?.close(),
  };
}
