import { StyleSheet, View } from 'react-native';
import { spacing, useColors } from '../styles/theme';

/** Children top to bottom. `gap` is a key of the theme's spacing; `grow` fills the free room. */
export function Column({ gap = 'md', grow = false, style, ...props }) {
  return <View style={[{ gap: spacing[gap] }, grow && styles.grow, style]} {...props} />;
}

/** Children side by side. `spread` pushes them apart, and `top` aligns their tops. */
export function Row({ gap = 'sm', wrap = false, spread = false, top = false, style, ...props }) {
  return (
    <Column
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, top && styles.top, style]}
      {...props}
    />
  );
}

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: useColors().border }]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  divider: { height: 1 },
});
