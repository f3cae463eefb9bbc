import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type ViewProps } from 'react-native';

const DISTANCE = 240;
const DURATION_MS = 220;

export function SlideUp({
  distance = DISTANCE,
  style,
  ...rest
}: ViewProps & { distance?: number }): ReactElement {
  const [translateY] = useState(() => new Animated.Value(distance));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      Animated.timing(translateY, {
        toValue: 0,
        duration: isReduced ? 0 : DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });
  }, [translateY]);
  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...rest} />;
}
