import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';

void preventAutoHideAsync();

/** Keeps figures out of the app switcher. Android does that only by refusing screenshots too. */
function coverInAppSwitcher(): Promise<void> {
  return Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync(1) : preventScreenCaptureAsync();
}

export function onFirstScreen(): void {
  hide();
  void coverInAppSwitcher();
}
