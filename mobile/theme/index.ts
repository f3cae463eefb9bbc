import { textScale } from './text-scale';

export type Tone = 'primary' | 'secondary' | 'success' | 'warning' | 'danger' | 'neutral';

/** `fill` is for icons, charts and bars. `text` reaches 4.5:1 on a card and on its own `tint`. */
type Shades = Record<'fill' | 'text' | 'tint', string>;

const lightTones: Record<Tone, Shades> = {
  primary: { fill: '#007AFF', text: '#0055CC', tint: '#E3EFFF' },
  secondary: { fill: '#5856D6', text: '#4846BE', tint: '#ECECFB' },
  success: { fill: '#34C759', text: '#14702F', tint: '#E3F6E8' },
  warning: { fill: '#FF9500', text: '#8F4E00', tint: '#FFF1DC' },
  danger: { fill: '#FF3B30', text: '#BC1D14', tint: '#FFEAE8' },
  neutral: { fill: '#8A8A9E', text: '#4A4A5E', tint: '#ECEEF4' },
};

const darkTones: Record<Tone, Shades> = {
  primary: { fill: '#4DA3FF', text: '#7DBBFF', tint: '#182F4F' },
  secondary: { fill: '#8583F0', text: '#B0AEFF', tint: '#2A2950' },
  success: { fill: '#34C759', text: '#62DB84', tint: '#173524' },
  warning: { fill: '#FF9F0A', text: '#FFBC5C', tint: '#3D2D14' },
  danger: { fill: '#FF5A50', text: '#FF938C', tint: '#45201F' },
  neutral: { fill: '#8A8A9E', text: '#C3C4D4', tint: '#2C2F3E' },
};

const lightColors = {
  backdrop: '#E9EEF7',
  card: 'rgba(255, 255, 255, 0.92)',
  /** Opaque, for what floats above other content: sheets, toasts, the tab bar and fields. */
  surface: '#FFFFFF',
  text: '#1A1A2E',
  muted: '#4A4A5E',
  subtle: '#626277',
  line: 'rgba(100, 100, 120, 0.3)',
  faintLine: 'rgba(100, 100, 120, 0.15)',
  overlay: 'rgba(0, 0, 0, 0.4)',
  button: '#006BE6',
  dangerButton: '#D0261C',
  onButton: '#FFFFFF',
};

const darkColors: typeof lightColors = {
  ...lightColors,
  backdrop: '#0E1018',
  card: 'rgba(31, 34, 48, 0.92)',
  surface: '#1F2230',
  text: '#F3F4FA',
  muted: '#C3C4D4',
  subtle: '#A2A4B8',
  line: 'rgba(170, 170, 195, 0.35)',
  faintLine: 'rgba(170, 170, 195, 0.16)',
  overlay: 'rgba(0, 0, 0, 0.6)',
};

/** The internet-only banks' own colours, by which their customers know them in either theme. */
const bankTiles: Partial<Record<string, { face: string; ink: string }>> = {
  kakaobank: { face: '#FFE300', ink: '#1E1E1E' },
  'k-bank': { face: '#0114A7', ink: '#FFFFFF' },
  'toss-bank': { face: '#0064FF', ink: '#FFFFFF' },
};

export type Weight = '400' | '500' | '600' | '700';

function typeStyle(
  size: number,
  lineHeight: number,
  fontWeight: Weight,
): { fontSize: number; lineHeight: number; fontWeight: Weight } {
  return { fontSize: size * textScale, lineHeight: lineHeight * textScale, fontWeight };
}

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  tones: lightTones,
  bankTiles,
  space: { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 },
  radius: { sm: 6, md: 10, lg: 14, xl: 20, round: 9999 },
  type: {
    figure: typeStyle(28, 36, '700'),
    title: typeStyle(24, 32, '700'),
    heading: typeStyle(18, 26, '700'),
    label: typeStyle(16, 22, '600'),
    body: typeStyle(16, 24, '400'),
    small: typeStyle(14, 20, '400'),
    caption: typeStyle(12, 17, '400'),
  },
  shadow: '0 2px 4px rgba(0, 0, 0, 0.1)',
  touchSize: 44,
  /** A sheet, a toast or the tab bar. */
  columnWidth: 480,
  pageWidth: 680 * textScale,
  railWidth: 228 * textScale,
  listWidth: 420 * textScale,
  panesWidth: 1100 * textScale,
};

export type Theme = typeof lightTheme;
export type Space = keyof Theme['space'];

export const darkTheme: Theme = {
  ...lightTheme,
  isDark: true,
  colors: darkColors,
  tones: darkTones,
};
