import { StyleSheet, useColorScheme } from 'react-native';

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

export const type = {
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
};

export const softShadow = { boxShadow: '0 2px 8px rgba(21, 42, 69, 0.08)' };

export const TOUCH_SIZE = 44;
export const WIDE_FROM = 900;
export const READABLE_WIDTH = 720;

/** The padded, centred column that a screen's content sits in. */
export const pageColumn = {
  width: '100%',
  maxWidth: READABLE_WIDTH,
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
