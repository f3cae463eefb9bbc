import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

const styles = new Map<string, ViewStyle & TextStyle>();

/**
 * The same style as a style sheet's, which a browser draws by class and much faster than an inline
 * one. Each is kept for good, so this is for the theme's values, never for measured ones.
 */
export function compiled(style: ViewStyle & TextStyle): ViewStyle & TextStyle {
  const key = JSON.stringify(style);
  const made = styles.get(key) ?? StyleSheet.create({ style }).style;
  styles.set(key, made);
  return made;
}
