import { preferencesChanged, type LanguageChoice } from '@/store/device';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function useLanguageChoice(): [LanguageChoice, (choice: LanguageChoice) => void] {
  const dispatch = useAppDispatch();
  const choice = useAppSelector((state) => state.device.preferences.language);
  return [choice, (language) => dispatch(preferencesChanged({ language }))];
}
