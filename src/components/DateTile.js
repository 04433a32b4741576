import { View } from 'react-native';
import { makeStyles, radii, scaled } from '../styles/theme';
import { inZone } from '../utils/dates';
import { Text } from './Text';

export function DateTile({ instant, zone, isStrong = true }) {
  const styles = useStyles();
  const date = inZone(instant, zone);
  const tone = isStrong ? 'onPrimary' : 'text';
  return (
    <View style={[styles.tile, isStrong && styles.strong]}>
      <Text variant="caption" tone={tone}>
        {date.toFormat('ccc')}
      </Text>
      <Text variant="heading" tone={tone} style={styles.day}>
        {date.day}
      </Text>
      <Text variant="caption" tone={tone}>
        {date.toFormat('LLL')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    minWidth: 60,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
    borderRadius: radii.md,
    backgroundColor: colors.alternate,
  },
  strong: { backgroundColor: colors.primary },
  day: { lineHeight: scaled(22) },
}));
