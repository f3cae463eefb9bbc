import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { api, cacheRestored } from '@/services/api/api';
import { watchConnection } from '@/services/device/connection';
import { declareLanguage, readDeviceLanguage } from '@/services/device/language';
import { announceMemberChange } from '@/services/device/tabs';
import { baseUrl } from '@/services/http/base-url';
import { createHttpClient } from '@/services/http/client';
import { deviceStore } from '@/services/storage/device-store';
import { tokenStore as tokens } from '@/services/storage/tokens';
import type { Tokens, TokenStore } from '@/services/storage/types';
import { vault } from '@/services/storage/vault';
import { loadCache, pickReplies, saveCache, withReplies, type Cache } from './cache';
import { connectionChanged, initialDevice, selectLanguage, type Preferences } from './device';
import { guardSetAside, inquiryDrafted, loadInquiryDraft } from './drafts';
import { keepCurrent } from './keep-current';
import { loadLockSettings, type LockSettings } from './lock';
import { sendOwedSignOuts } from './session-thunks';
import { createStore, type AppStore } from './store';

const PREFERENCES = 'preferences';

/** Storage that is full, blocked or damaged costs what was kept there, never the use of the app. */
function doWithout(): null {
  return null;
}

async function loadPreferences(): Promise<Partial<Preferences> | null> {
  return JSON.parse((await AsyncStorage.getItem(PREFERENCES)) ?? 'null');
}

async function loadMember(): Promise<(Cache & { held: Tokens; lock: LockSettings | null }) | null> {
  const [held, cache, lock] = await Promise.all([
    tokens.read(),
    loadCache(vault),
    loadLockSettings(vault),
  ]);
  return cache && held?.memberId === cache.user.id ? { ...cache, held, lock } : null;
}

/** Answers the first read from memory, so that Home's request leaves before the first draw. */
function primed(store: TokenStore, held: Tokens | undefined): TokenStore {
  let first = held;
  return {
    write: store.write,
    async read() {
      const known = first;
      first = undefined;
      return known ?? store.read();
    },
  };
}

function saveChanges(store: AppStore): void {
  let saved = store.getState();
  let writing: Promise<unknown> = Promise.resolve();

  async function save(): Promise<void> {
    const [before, now] = [saved, store.getState()];
    saved = now;
    if (now.device.preferences !== before.device.preferences) {
      declareLanguage(selectLanguage(now));
      await AsyncStorage.setItem(PREFERENCES, JSON.stringify(now.device.preferences));
    }
    const hasChanged = now.session !== before.session || now.api.queries !== before.api.queries;
    if (now.session.user && hasChanged)
      await saveCache(vault, now.session.user, pickReplies(now.api));
  }

  // One write at a time, each of the latest state, so a burst of changes costs two writes.
  store.subscribe(() => {
    writing = writing.then(save).catch(doWithout);
  });
}

function followDevice({ dispatch, getState }: AppStore): void {
  const { onOnline, onOffline, onFocus, onFocusLost } = api.internalActions;
  watchConnection((isOnline) => {
    if (isOnline === getState().device.isOnline) return;
    dispatch(connectionChanged(isOnline));
    dispatch(isOnline ? onOnline() : onOffline());
    if (isOnline) void dispatch(sendOwedSignOuts());
  });
  AppState.addEventListener('change', (state) => {
    dispatch(state === 'active' ? onFocus() : onFocusLost());
    if (state === 'active') void dispatch(sendOwedSignOuts());
  });
  void dispatch(sendOwedSignOuts());
}

/** The store of the running app, holding what this device remembers. */
export async function openStore(): Promise<AppStore> {
  const [preferences, cache, draft] = await Promise.all([
    loadPreferences().catch(doWithout),
    loadMember().catch(doWithout),
    loadInquiryDraft(vault),
  ]);
  const client = createHttpClient({
    baseUrl,
    tokens: primed(tokens, cache?.held),
    language: () => selectLanguage(store.getState()),
  });
  const store: AppStore = createStore(
    { client, tokens, vault, deviceStore, onMemberChange: announceMemberChange },
    {
      session: { user: cache?.user ?? null },
      lock: { settings: cache?.lock ?? null, isLocked: Boolean(cache?.lock) },
      device: {
        isOnline: true,
        systemLanguage: readDeviceLanguage(),
        preferences: { ...initialDevice.preferences, ...preferences },
      },
    },
  );
  if (cache) store.dispatch(cacheRestored(withReplies(store.getState().api, cache.replies)));
  if (draft && draft.memberId === cache?.user.id) store.dispatch(inquiryDrafted(draft.inquiry));
  declareLanguage(selectLanguage(store.getState()));
  followDevice(store);
  saveChanges(store);
  guardSetAside(store);
  keepCurrent(store);
  return store;
}
