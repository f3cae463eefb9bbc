import type { ReactElement, ReactNode } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Room for a field's error and for the footer button that rides on the keyboard. */
const CLEARANCE = 120;

export function KeyboardRoot({ children }: { children: ReactNode }): ReactElement {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

export function FormScroll(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={CLEARANCE} {...props} />;
}

export function AboveKeyboard(props: ViewProps): ReactElement {
  return <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }} {...props} />;
}

export function KeyboardAvoider(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
