import { selectIsOnline } from '@/store/device';
import { useAppSelector } from '@/store/hooks';

export function useOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
