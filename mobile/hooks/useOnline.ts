import { useAppSelector } from '@/store/hooks';

export function useOnline(): boolean {
  return useAppSelector((state) => state.device.isOnline);
}
