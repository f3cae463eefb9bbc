import { CommonActions, useNavigation } from '@react-navigation/native';
import { usePane } from './panes';
import type { Params } from './types';

type DetailName = 'Account' | 'Link' | 'Transaction' | 'AgentInquiry' | 'AgentReport';

/** What a list's row needs to open its screen: beside the list, or else over it. */
export function useDetail<Name extends DetailName>(
  name: Name,
  params: Params[Name],
): { isOpen: boolean; onPress: () => void } {
  const navigation = useNavigation();
  const { opened, show } = usePane();
  const isOpen = opened?.name === name && opened.params?.id === params.id;
  function onPress(): void {
    if (!show) navigation.dispatch(CommonActions.navigate(name, params));
    else if (!isOpen) show({ name, params });
  }
  return { isOpen, onPress };
}
