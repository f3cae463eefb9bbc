import { offers } from '@csf/contract/config/offering';
import { useAppSelector } from '@/store/hooks';

/** A server without `identity` runs on this computer, where it needs no network. */
export function useOnline(): boolean {
  return useAppSelector(
    ({ device }) => device.isOnline || !offers(device.preferences.offering, 'identity'),
  );
}
