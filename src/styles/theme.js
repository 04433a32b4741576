import { Platform, StyleSheet, useColorScheme } from 'react-native';

const light = {
  header: '#1E3A5F',
  headerActive: '#2E4A6F',
  tabBar: '#152A45',
  onHeader: '#FFFFFF',
  silver: '#C0C0C0',
  gold: '#A68824',
  primary: '#1E3A5F',
  onPrimary: '#FFFFFF',
  page: '#F5F7FA',
  card: '#FFFFFF',
  alternate: '#EDF1F7',
  border: '#E2E8F0',
  outline: '#708DB5',
  text: '#1E3A5F',
  secondary: '#606F86',
  success: '#0B7D57',
  error: '#D61212',
  warning: '#996206',
  info: '#0B62F1',
  completed: '#5356F0',
  marked: '#FBEFC0',
  scrim: 'rgba(10, 20, 34, 0.6)',
};

const dark = {
  ...light,
  header: '#152A45',
  tabBar: '#0A1422',
  gold: '#D9B94A',
  primary: '#A9C4E8',
  onPrimary: '#0E1826',
  page: '#0E1826',
  card: '#172538',
  alternate: '#20324A',
  border: '#2B405C',
  text: '#E8EEF6',
  secondary: '#A3B1C6',
  success: '#5FD3A6',
  error: '#FF9A9A',
  warning: '#F0BC62',
  info: '#8DB8FF',
  completed: '#B0B2FF',
  marked: '#54461A',
};

export const spacing = { none: 0, xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const radii = { sm: 4, md: 8, lg: 12, xl: 16 };

/** A length that follows the browser's text size. A phone scales text by itself. */
export const scaled = (points) => Platform.select({ web: `${points / 16}rem`, default: points });

export const textSize = (size, lineHeight) => ({
  fontSize: scaled(size),
  lineHeight: Platform.select({ web: `${lineHeight / size}em`, default: lineHeight }),
});

/** A bar's text follows the browser's text size only as far as the window's width has room. */
export const barText = ({ fontSize }, { atLeast, percentOfWidth }) =>
  Platform.select({ web: { fontSize: `clamp(${atLeast}px, ${percentOfWidth}vw, ${fontSize})` } });

export const type = {
  title: { ...textSize(24, 30), fontWeight: '700' },
  heading: { ...textSize(20, 26), fontWeight: '700' },
  subheading: { ...textSize(18, 24), fontWeight: '700' },
  strong: { ...textSize(16, 22), fontWeight: '600' },
  body: textSize(16, 23),
  label: { ...textSize(14, 20), fontWeight: '600' },
  small: textSize(14, 20),
  caption: { ...textSize(12, 16), fontWeight: '500' },
};

export const softShadow = { boxShadow: '0 2px 8px rgba(21, 42, 69, 0.08)' };

export const TOUCH_SIZE = 44;
export const HEADER_HEIGHT = 70;
export const TAB_BAR_HEIGHT = 60;
export const WIDE_FROM = 900;
const READABLE_WIDTH = 720;

/** The padded, centred column that a screen's content sits in. */
export const pageColumn = {
  width: '100%',
  maxWidth: scaled(READABLE_WIDTH),
  alignSelf: 'center',
  padding: spacing.md,
};

export const useColors = () => (useColorScheme() === 'dark' ? dark : light);

/** A hook that gives the style sheet which `describe(colors)` returns, in the current scheme. */
export function makeStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const colors = useColors();
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(describe(colors)));
    return sheets.get(colors);
  };
}
