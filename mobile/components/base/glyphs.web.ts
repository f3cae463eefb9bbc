import type Ionicons from '@expo/vector-icons/Ionicons';
import { lateModule } from '@/utils/late-module';

// The icon font is larger than the first script, so the first screen does not wait for it.
const glyphs = lateModule(async () => {
  const { default: icons } = await import('@expo/vector-icons/Ionicons');
  // Into the browser's cache first, since the library never asks again for a font that failed.
  await (await fetch(`${icons.font.ionicons}`)).blob();
  await icons.loadFont();
  return icons;
});

export function useGlyphs(): typeof Ionicons | undefined {
  const icons = glyphs.useValue();
  return icons === 'failed' ? undefined : icons;
}

export const fetchGlyphs = glyphs.fetch;
