import { View } from 'react-native';
import { makeStyles, radii, spacing, useColors } from '../styles/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function Badge({ label, tone = 'secondary', icon }) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.badge, { borderColor: useColors()[tone] }]}>
      {icon && <Icon icon={icon} size={14} tone={tone} />}
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

/** How many things wait. Nothing is drawn for none. */
export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.count, style]}>
      <Text
        variant="caption"
        tone="onPrimary"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.digits}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  // A count sits on an icon, which does not grow with the text.
  digits: { fontSize: 12, lineHeight: 16 },
  count: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radii.lg,
    backgroundColor: colors.error,
  },
}));
