import { useNavigation } from '@react-navigation/native';
import { usePane } from './panes';
import { useGoToStart } from './useGoToStart';

/** A screen opened by its URL has nothing behind it. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const goToStart = useGoToStart();
  const { opened, show } = usePane();
  return () => {
    // A list leaves with what is open beside it.
    if (opened) show?.();
    if (navigation.canGoBack()) navigation.goBack();
    else goToStart();
  };
}
