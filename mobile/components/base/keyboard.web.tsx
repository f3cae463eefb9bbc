// A browser makes room for its own keyboard.
export { Fragment as KeyboardRoot } from 'react';
export {
  ScrollView as FormScroll,
  View as AboveKeyboard,
  View as KeyboardAvoider,
} from 'react-native';
