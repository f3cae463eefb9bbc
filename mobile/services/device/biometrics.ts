import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';

export function hasBiometrics(): Promise<boolean> {
  return isEnrolledAsync();
}

/** The phone's own passcode is not offered: the app's PIN is the fallback. */
export async function checkBiometrics(
  promptMessage: string,
  cancelLabel: string,
): Promise<boolean> {
  const { success } = await authenticateAsync({
    promptMessage,
    cancelLabel,
    disableDeviceFallback: true,
  });
  return success;
}
