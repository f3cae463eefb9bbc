import Ionicons from '@expo/vector-icons/Ionicons';

export function useGlyphs(): typeof Ionicons | undefined {
  return Ionicons;
}

export async function fetchGlyphs(): Promise<void> {}
