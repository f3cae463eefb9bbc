import { useIsFocused } from '@react-navigation/native';
import { useOnline } from './useOnline';

const INTERVAL_MS = 10_000;

/** Query options for a screen on which an agent's answer may arrive while the member watches. */
export function useAwaitingAgent(): { pollingInterval: number; skipPollingIfUnfocused: boolean } {
  const isFocused = useIsFocused();
  const isOnline = useOnline();
  return { pollingInterval: isFocused && isOnline ? INTERVAL_MS : 0, skipPollingIfUnfocused: true };
}
