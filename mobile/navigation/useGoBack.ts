import { useNavigation } from '@react-navigation/native';
import { useGoToStart } from './useGoToStart';

/** A screen opened by its URL has nothing behind it. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const goToStart = useGoToStart();
  return () => (navigation.canGoBack() ? navigation.goBack() : goToStart());
}
