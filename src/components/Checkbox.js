import unchecked from '@iconify-icons/mdi/checkbox-blank-outline';
import checked from '@iconify-icons/mdi/checkbox-marked';
import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../styles/theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Hint, Text } from './Text';
import { Touchable } from './Touchable';

export function Checkbox({ label, hint, value, onChange, style, ...props }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
      {...props}
    >
      <Icon icon={value ? checked : unchecked} size={24} tone={value ? 'primary' : 'outline'} />
      <Column gap="none" grow>
        <Text>{label}</Text>
        {hint && <Hint>{hint}</Hint>}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: TOUCH_SIZE },
});
