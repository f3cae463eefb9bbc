import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

/** Score dials behind two rising hills. */
export const Backdrop = memo(function Backdrop(): ReactElement {
  const { colors, tones } = useTheme();
  const [blue, violet] = [tones.primary.fill, tones.secondary.fill];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}>
      <Svg width="100%" height="100%" viewBox="0 0 400 800" preserveAspectRatio="xMidYMid slice">
        <Circle
          cx={350}
          cy={110}
          r={170}
          fill="none"
          stroke={blue}
          strokeWidth={44}
          opacity={0.08}
        />
        <Circle cx={350} cy={110} r={84} fill={blue} opacity={0.07} />
        <Circle
          cx={10}
          cy={430}
          r={110}
          fill="none"
          stroke={violet}
          strokeWidth={30}
          opacity={0.06}
        />
        <Path
          d="M0 690C90 690 110 610 200 620S320 540 400 490V800H0Z"
          fill={violet}
          opacity={0.07}
        />
        <Path d="M0 750C100 760 150 690 230 690S340 640 400 600V800H0Z" fill={blue} opacity={0.1} />
      </Svg>
    </View>
  );
});
