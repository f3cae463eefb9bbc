import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

/** The app's icon, as in `assets/icon.svg`: a score dial around a rising arrow. */
export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  const stroke = {
    fill: 'none',
    stroke: colors.onButton,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={24} fill={colors.button} />
        <Path d="M27 72A30 30 0 1 1 73 72" strokeWidth={9} opacity={0.35} {...stroke} />
        <Path d="M27 72A30 30 0 0 1 76 37.7" strokeWidth={9} {...stroke} />
        <Path d="M50 68V44M40 53L50 43L60 53" strokeWidth={7} {...stroke} />
      </Svg>
    </View>
  );
}
