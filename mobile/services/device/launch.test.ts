import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { onFirstScreen } from './launch';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

test('each new window is covered in the app switcher', () => {
  onFirstScreen();
  onFirstScreen();
  if (Platform.OS === 'ios') expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(2);
  else expect(new Set(jest.mocked(preventScreenCaptureAsync).mock.calls.flat()).size).toBe(2);
});
