import { nanoid } from '@reduxjs/toolkit';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';

void preventAutoHideAsync();

/** Keeps figures out of the app switcher. Android does that only by refusing screenshots too. */
function coverInAppSwitcher(): Promise<void> {
  if (Platform.OS === 'ios') return enableAppSwitcherProtectionAsync(1);
  // The library ignores a key that it has seen, but a recreated activity has a new window.
  return preventScreenCaptureAsync(nanoid());
}

export function onFirstScreen(): void {
  hide();
  void coverInAppSwitcher();
}
