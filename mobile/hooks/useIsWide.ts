import { useWindowDimensions, type ScaledSize } from 'react-native';
import { textScale } from '@/theme/text-scale';

/** The rail and two panes. */
const NARROWEST_DESK = 1000;

export function isWide({ width, fontScale }: ScaledSize): boolean {
  return width / (fontScale * textScale) >= NARROWEST_DESK;
}

export function useIsWide(): boolean {
  return isWide(useWindowDimensions());
}
