import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing, useColors } from '../styles/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Heading, Text } from './Text';

/** `action` holds the props of a Button. */
export function EmptyState({ icon, title, hint, action, ...props }) {
  return (
    <Column gap="sm" style={styles.centred} {...props}>
      <Icon icon={icon} size={48} tone="outline" />
      <Heading center>{title}</Heading>
      {hint && (
        <Text tone="secondary" center style={styles.hint}>
          {hint}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
    </Column>
  );
}

export function Loading() {
  return (
    <Column style={styles.centred}>
      <ActivityIndicator size="large" color={useColors().outline} aria-label="Loading" />
    </Column>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  hint: { maxWidth: 360 },
  action: { marginTop: spacing.sm },
});
