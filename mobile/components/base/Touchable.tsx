import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from 'styled-components/native';
import { compiled } from '@/theme/compiled';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

interface KeyEvent {
  key: string;
  preventDefault(): void;
  currentTarget: { click(): void };
}

/** In a browser, React Native answers Space only on a button, not on a switch, checkbox or radio. */
const PRESS_ON_SPACE = Platform.select({
  web: {
    onKeyDown(event: KeyEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      event.currentTarget.click();
    },
  },
});

/** Anything that can be tapped: a button by default, large enough for a thumb, dimmed while pressed. */
export function Touchable({ style, disabled, ...rest }: TouchableProps): ReactElement {
  const { touchSize } = useTheme();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        compiled({ minHeight: touchSize, minWidth: touchSize, justifyContent: 'center' }),
        disabled && { opacity: 0.45 },
        style,
        pressed && { opacity: 0.6 },
      ]}
      {...(rest.role && rest.role !== 'button' && PRESS_ON_SPACE)}
      {...rest}
    />
  );
}
