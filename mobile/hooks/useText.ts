import type { Language } from '@csf/contract/language';
import { selectLanguage } from '@/store/device';
import { useAppSelector } from '@/store/hooks';
import type { Dictionary } from '@/utils/text';

export function useLanguage(): Language {
  return useAppSelector(selectLanguage);
}

export function useText<Words>(dictionary: Dictionary<Words>): Words {
  return dictionary[useLanguage()];
}
