import { useWindowDimensions } from 'react-native';
import { textScale } from '@/theme/text-scale';

const NARROWEST_ROW = 290;

/** True when text is so large for the screen that things side by side should stack. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * textScale) < NARROWEST_ROW;
}
