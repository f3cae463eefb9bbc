import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useMarkReadMutation } from '@/services/api/home';
import { useOnline } from './useOnline';

/** Ends the notice of what a screen shows. `news` is false or 0 until there is any, and changes with more. */
export function useMarkRead(targetId: string, news: boolean | number | undefined): void {
  const [markRead] = useMarkReadMutation();
  const isFocused = useIsFocused();
  const isOnline = useOnline();
  useEffect(() => {
    if (news && isFocused && isOnline) void markRead({ body: { targetId } });
  }, [targetId, news, isFocused, isOnline, markRead]);
}
