import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

const OUTLINES = {
  primary: 'M13.5 27A9 9 0 1 1 26.5 27M20 21L24 16.5',
  success: 'M11 25.5L17 19L21 23L29 15M23.5 14.5H29.5V20.5',
  secondary: 'M25 13H14Q11 13 11 16V25Q11 28 14 28H26Q29 28 29 25V20Q29 17 26 17H11M24 22.5H24.5',
};

/** A dial, a rising line or a wallet. It is drawn, because Welcome shows before the icon font. */
export function Mark({ tone }: { tone: keyof typeof OUTLINES }): ReactElement {
  const { fill, tint } = useTheme().tones[tone];
  return (
    <View aria-hidden>
      <Svg width={40} height={40} viewBox="0 0 40 40">
        <Circle cx={20} cy={20} r={20} fill={tint} />
        <Path
          d={OUTLINES[tone]}
          fill="none"
          stroke={fill}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
