import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useTheme } from 'styled-components/native';
import type { Tone } from '@/theme';
import { TONE_ICONS } from './Banner';
import { Icon } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

const SHOWN_MS = { news: 2500, problem: 6000 };
/** Clear of Back and the title's other buttons. */
const BELOW_TITLE = 76;

export function showToast(message: string, tone: Tone = 'success'): void {
  Toast.show({
    type: 'message',
    text1: message,
    props: { tone },
    visibilityTime: tone === 'danger' ? SHOWN_MS.problem : SHOWN_MS.news,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({ message, tone }: { message?: string; tone: Tone }): ReactElement {
  const { colors, tones, radius, space, columnWidth } = useTheme();
  return (
    <Inline
      role="alert"
      gap="md"
      style={{
        pointerEvents: 'none',
        width: '92%',
        maxWidth: columnWidth - space.xxxl,
        padding: space.lg,
        borderRadius: radius.lg,
        borderWidth: 1,
        borderColor: tones[tone].fill,
        backgroundColor: colors.surface,
        boxShadow: `0 6px 20px ${colors.line}`,
      }}
    >
      <Icon name={TONE_ICONS[tone]} tone={tone} size={24} />
      <Stack grow>
        <Text variant="small" weight="600">
          {message}
        </Text>
      </Stack>
    </Inline>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const config: ToastConfig = {
  message: ({ isVisible, text1, props }) =>
    isVisible && <ToastCard message={text1} tone={props.tone} />,
};

export function ToastHost(): ReactElement {
  return <Toast type="message" config={config} topOffset={useSafeAreaInsets().top + BELOW_TITLE} />;
}
