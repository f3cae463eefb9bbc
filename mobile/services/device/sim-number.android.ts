import { requireOptionalNativeModule } from 'expo';

// Expo Go lacks our module, and there the number is typed.
const simNumber = requireOptionalNativeModule<{ read(): Promise<string | null> }>('SimNumber');

export const readSimNumber = simNumber ? (): Promise<string | null> => simNumber.read() : undefined;
