import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** A tab stays mounted, so its query does not ask again by itself when the member comes back. */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const hasLeft = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasLeft.current) refetch();
      return () => {
        hasLeft.current = true;
      };
    }, [refetch]),
  );
}
