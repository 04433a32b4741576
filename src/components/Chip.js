import close from '@iconify-icons/mdi/close';
import { makeStyles, radii, spacing, TOUCH_SIZE } from '../styles/theme';
import { toggled } from '../utils/lists';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The option that leaves a filter off. */
export const ANY = { value: '', label: 'Any' };

export function Chip({ label, icon, endIcon, isSelected = false, style, ...props }) {
  const styles = useStyles();
  const tone = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable style={[styles.chip, isSelected && styles.selected, style]} {...props}>
      {icon && <Icon icon={icon} size={18} tone={tone} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
      {endIcon && <Icon icon={endIcon} size={16} tone={tone} />}
    </Touchable>
  );
}

/** A value in force, which one tap removes. */
export function RemovableChip({ label, onRemove, ...props }) {
  return (
    <Chip
      label={label}
      aria-label={`Remove ${label}`}
      endIcon={close}
      isSelected
      onPress={onRemove}
      {...props}
    />
  );
}

/** Chips to choose among. An option is text or `{value, label, icon}`; with `multiple`, `value` is a list. */
export function ChipGroup({ label, options, value, onChange, multiple = false, chipStyle, ref }) {
  return (
    <Row wrap role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((given, index) => {
        const option = typeof given === 'string' ? { value: given, label: given } : given;
        const isSelected = multiple ? value.includes(option.value) : value === option.value;
        return (
          <Chip
            key={String(option.value)}
            ref={index === 0 ? ref : undefined}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            label={option.label}
            icon={option.icon}
            isSelected={isSelected}
            onPress={() => onChange(multiple ? toggled(value, option.value) : option.value)}
            style={chipStyle}
          />
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.alternate,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
