import { ACCESS_LIFE_MS } from '@csf/contract/auth/token-life';
import type { Language } from '@csf/contract/language';
import { withTabLock } from '@/services/device/tab-lock';
import type { Tokens, TokenStore } from '@/services/storage/types';
import { send } from './send';
import { withTimeLimit } from './time-limit';

export interface HttpOptions {
  baseUrl: string;
  tokens: TokenStore;
  language: () => Language;
}

interface Renewal {
  /** Gives what is held afterwards, which may be another tab's doing. */
  renew(expired: Tokens): Promise<Tokens | null>;
  /** The held tokens, renewed first if their age says that the server would refuse them. */
  readFresh(): Promise<Tokens | null>;
}

/** Both times are the device's, so a clock that is wrong but steady gives the right age. */
function looksExpired({ receivedAt }: Tokens): boolean {
  return receivedAt !== undefined && Date.now() - receivedAt >= ACCESS_LIFE_MS;
}

export function createRenewal({ baseUrl, tokens, language }: HttpOptions): Renewal {
  // A refresh is shared by every waiting call, so it has a time limit of its own.
  const anonymous = withTimeLimit(
    {
      call: (route, request, options) =>
        send(route, request, { ...options, baseUrl, language: language() }),
    },
    language,
  );
  let running: Promise<Tokens | null> | undefined;

  async function exchange(expired: Tokens): Promise<Tokens | null> {
    const held = await tokens.read();
    if (held?.accessToken !== expired.accessToken) return held;
    const body = { refreshToken: held.refreshToken };
    const { accessToken, refreshToken } = await anonymous.call('POST /auth/refresh', { body });
    // The member may have signed out while the reply was on its way.
    if ((await tokens.read())?.refreshToken !== held.refreshToken) return null;
    const renewed = { memberId: held.memberId, accessToken, refreshToken, receivedAt: Date.now() };
    await tokens.write(renewed);
    return renewed;
  }

  function renew(expired: Tokens): Promise<Tokens | null> {
    running ??= withTabLock(() => exchange(expired)).finally(() => {
      running = undefined;
    });
    return running;
  }

  return {
    renew,
    async readFresh() {
      const held = await tokens.read();
      if (!held || !looksExpired(held)) return held;
      // Only a short cut: the clock may have jumped, or the call may need no token.
      const renewed = await renew(held).catch(() => null);
      return renewed?.memberId === held.memberId ? renewed : held;
    },
  };
}
