// What `react-native-svg` is in the browser build, which has these shapes already. See metro.config.js.
export default 'svg';
export const Circle = 'circle';
export const G = 'g';
export const Line = 'line';
export const Path = 'path';
export const Rect = 'rect';
export const Text = 'text';
