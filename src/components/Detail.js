import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Hint, Text } from './Text';

/** One labelled fact. `children` follow the value. */
export function Detail({ icon, label, value, children }) {
  return (
    <Row top style={styles.detail}>
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} tone="secondary" />
        </View>
      )}
      <Column gap="none" grow>
        <Hint>{label}</Hint>
        {Boolean(value) && <Text selectable>{value}</Text>}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ detail: { gap: 12 }, icon: { paddingTop: 2 } });
