import { selectionAsync } from 'expo-haptics';

export function tick(): void {
  // Some devices have no motor.
  selectionAsync().catch(() => undefined);
}
