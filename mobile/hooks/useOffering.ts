import { offers } from '@csf/contract/config/offering';
import type { PlaceNeed } from '@/navigation/place';
import { needsOf } from '@/navigation/routes';
import type { ScreenName } from '@/navigation/types';
import { useAppSelector } from '@/store/hooks';

interface OfferingChecks {
  has: (...needs: PlaceNeed[]) => boolean;
  /** Whether a screen can work here. Draw no way to one that cannot. */
  canOpen: (name: ScreenName) => boolean;
}

/** What the server last said that it has, so it is known offline too. */
export function useOffering(): OfferingChecks {
  const offering = useAppSelector((state) => state.device.preferences.offering);
  const has: OfferingChecks['has'] = (...needs) =>
    needs.every((need) => (need === 'products' ? offering.hasProducts : offers(offering, need)));
  return { has, canOpen: (name) => has(...needsOf(name)) };
}
