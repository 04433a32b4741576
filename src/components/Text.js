import { Text as NativeText } from 'react-native';
import { makeStyles, type, useColors } from '../styles/theme';

/** `variant` is a key of the theme's type scale, and `tone` one of its colours. */
export function Text({ variant = 'body', tone = 'text', center = false, style, ...props }) {
  const styles = useStyles();
  const color = useColors()[tone];
  return (
    <NativeText
      style={[styles.base, styles[variant], center && styles.center, { color }, style]}
      {...props}
    />
  );
}

export function Heading({ level = 2, variant = 'subheading', ...props }) {
  return <Text role="heading" aria-level={level} variant={variant} {...props} />;
}

export function Hint(props) {
  return <Text variant="small" tone="secondary" {...props} />;
}

const useStyles = makeStyles(() => ({
  ...type,
  base: { flexShrink: 1 },
  center: { textAlign: 'center' },
}));
