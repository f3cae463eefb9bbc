import { useCallback, useSyncExternalStore } from 'react';
import { serverNow } from '@/services/clock';

const TICK_MS = 250;

/** Whole seconds until an instant of the server's; 0 once it has passed, or without one. */
export function useCountdown(until: string | number | null | undefined): number {
  const end = until ? new Date(until).getTime() : 0;
  const subscribe = useCallback(
    (onTick: () => void) => {
      if (end === 0) return () => undefined;
      const timer = setInterval(onTick, TICK_MS);
      return () => clearInterval(timer);
    },
    [end],
  );
  return useSyncExternalStore(subscribe, () => Math.max(0, Math.ceil((end - serverNow()) / 1000)));
}
