import { useSyncExternalStore } from 'react';

interface LateModule<Value> {
  /** Undefined while it is on its way. */
  useValue: () => Value | 'failed' | undefined;
  fetch: () => Promise<void>;
}

/** A script that is fetched on demand. React.lazy would hold even a loaded one behind its fallback. */
export function lateModule<Value>(load: () => Promise<Value>): LateModule<Value> {
  let value: Value | 'failed' | undefined;
  const listeners = new Set<() => void>();

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    useValue: () => useSyncExternalStore(subscribe, () => value),
    async fetch() {
      value = await load().catch(() => 'failed' as const);
      listeners.forEach((listener) => listener());
    },
  };
}
