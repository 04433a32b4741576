import { useIsOpenBeside } from '../hooks/useIsOpenBeside';
import { makeStyles, radii, softShadow, spacing } from '../styles/theme';
import { Column, Row } from './Layout';
import { Heading, Hint } from './Text';
import { Touchable } from './Touchable';

/** A section of a screen. `accessory` sits across from the title. */
export function Card({ title, hint, accessory, children, style, ...props }) {
  const styles = useStyles();
  return (
    <Column style={[styles.card, style]} {...props}>
      {title && (
        <Column gap="xs">
          <Row spread wrap>
            <Heading>{title}</Heading>
            {accessory}
          </Row>
          {hint && <Hint>{hint}</Hint>}
        </Column>
      )}
      {children}
    </Column>
  );
}

/** An item of a list. With `to` it is a link, marked while its detail is open beside the list. */
export function ListCard({ style, ...props }) {
  const styles = useStyles();
  const isOpen = useIsOpenBeside(props.to);
  if (!props.to && !props.onPress) return <Column style={[styles.listCard, style]} {...props} />;
  return (
    <Touchable
      aria-current={isOpen ? 'page' : undefined}
      style={[styles.listCard, isOpen && styles.open, style]}
      {...props}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  card: { ...softShadow, padding: 20, borderRadius: radii.xl, backgroundColor: colors.card },
  listCard: {
    ...softShadow,
    gap: spacing.sm,
    padding: 15,
    borderRadius: 10,
    borderLeftWidth: 4,
    borderLeftColor: colors.primary,
    backgroundColor: colors.card,
  },
  open: { boxShadow: `0 0 0 2px ${colors.primary}` },
}));
