import { View } from 'react-native';
import { makeStyles, radii, spacing, TOUCH_SIZE } from '../styles/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Switches between views of one screen. Each option is `{value, label}`. */
export function Segments({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="label" tone={isSelected ? 'onPrimary' : 'text'} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.alternate,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.primary },
}));
