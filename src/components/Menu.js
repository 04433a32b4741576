import chevronRight from '@iconify-icons/mdi/chevron-right';
import { useIsOpenBeside } from '../hooks/useIsOpenBeside';
import { makeStyles, radii, spacing, TOUCH_SIZE } from '../styles/theme';
import { CountBadge } from './Badge';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Hint, Text } from './Text';
import { Touchable } from './Touchable';

export function Menu({ children }) {
  return (
    <Card gap="none" style={useStyles().menu}>
      {children}
    </Card>
  );
}

export function MenuItem({ icon, label, hint, count, tone = 'text', ...props }) {
  const styles = useStyles();
  const isOpen = useIsOpenBeside(props.to);
  return (
    <Touchable style={[styles.item, isOpen && styles.open]} {...props}>
      <Icon icon={icon} size={24} tone={tone} />
      <Column gap="none" grow>
        <Text variant="strong" tone={tone}>
          {label}
        </Text>
        {hint && <Hint>{hint}</Hint>}
      </Column>
      <CountBadge count={count} />
      {props.to && <Icon icon={chevronRight} tone="secondary" />}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  menu: { padding: spacing.sm },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_SIZE,
    padding: 12,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  open: { backgroundColor: colors.alternate },
}));
