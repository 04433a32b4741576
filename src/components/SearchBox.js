import close from '@iconify-icons/mdi/close';
import magnify from '@iconify-icons/mdi/magnify';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from '../styles/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Input } from './Input';

export function SearchBox({ label, value, onChange, ...props }) {
  return (
    <View style={styles.box}>
      <Input
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        enterKeyHint="search"
        autoCorrect={false}
        autoComplete="off"
        style={styles.input}
        {...props}
      />
      <View style={styles.glass}>
        <Icon icon={magnify} size={22} tone="secondary" />
      </View>
      {value !== '' && (
        <IconButton
          icon={close}
          size={20}
          label="Clear search"
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { paddingHorizontal: TOUCH_SIZE },
  glass: { position: 'absolute', left: 13, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 2 },
});
