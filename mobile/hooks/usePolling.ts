import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { QueryResult } from '@/components/base/States';
import { useOnline } from './useOnline';

const INTERVAL_MS = 10_000;

/** Asks again now and then, for as long as something may arrive while the screen is watched. */
export function usePolling({ refetch }: QueryResult, isWaiting: boolean): void {
  const isFocused = useIsFocused();
  const isOnline = useOnline();
  useEffect(() => {
    if (!isWaiting || !isFocused || !isOnline) return undefined;
    const timer = setInterval(() => {
      if (AppState.currentState !== 'background') refetch();
    }, INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isWaiting, isFocused, isOnline, refetch]);
}
