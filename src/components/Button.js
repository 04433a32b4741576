import cloudOff from '@iconify-icons/mdi/cloud-off-outline';
import { ActivityIndicator } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { makeStyles, radii, scaled, spacing, TOUCH_SIZE, useColors } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_TONES = {
  primary: 'onPrimary',
  danger: 'onPrimary',
  secondary: 'primary',
  caution: 'error',
  plain: 'info',
};

/**
 * `kind` is primary, secondary, plain, caution (outlined red) or danger (filled red).
 * With `needsNetwork` it is disabled and reads "You're offline" while there is none.
 */
export function Button({
  label,
  icon,
  kind = 'primary',
  isBusy = false,
  needsNetwork = false,
  grow = false,
  disabled,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const tone = LABEL_TONES[kind];
  const color = useColors()[tone];
  const isOffline = !useIsOnline() && needsNetwork;
  const shownIcon = isOffline ? cloudOff : icon;
  return (
    <Touchable
      disabled={disabled || isOffline}
      // Disabling a busy button would throw the keyboard's focus away.
      onPress={isBusy ? undefined : onPress}
      aria-busy={isBusy}
      style={[styles.button, styles[kind], grow && styles.grow, style]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        shownIcon && <Icon icon={shownIcon} tone={tone} />
      )}
      <Text variant="strong" tone={tone} center>
        {isOffline ? "You're offline" : label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ icon, label, tone = 'text', size = 24, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.iconButton, style]} {...props}>
      <Icon icon={icon} size={size} tone={tone} />
    </Touchable>
  );
}

export function HeaderButton(props) {
  return <IconButton tone="onHeader" {...props} />;
}

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_SIZE + spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.error },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  caution: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.error },
  plain: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, paddingHorizontal: 0 },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: scaled(130) },
  iconButton: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
