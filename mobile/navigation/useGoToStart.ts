import { CommonActions, useNavigation } from '@react-navigation/native';

/** Goes to the first screen that exists for this person: Welcome, Verify, Consents or Home. */
export function useGoToStart(): () => void {
  const navigation = useNavigation();
  return () => {
    const name = navigation.getState()?.routeNames[0];
    if (name) navigation.dispatch(CommonActions.reset({ index: 0, routes: [{ name }] }));
  };
}
