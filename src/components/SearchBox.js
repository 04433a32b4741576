import close from '@iconify-icons/mdi/close';
import magnify from '@iconify-icons/mdi/magnify';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { scaled, spacing, TOUCH_SIZE } from '../styles/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Input } from './Input';

const MAX_ROWS = 6;
const ROW_HEIGHT = 23;
const CHARACTERS_PER_ROW = 28;

// Not every browser can size a box to its text, so the rows are estimated too.
const growingProps = (text) => ({
  multiline: true,
  rows: Math.min(MAX_ROWS, text.split('\n').length + Math.floor(text.length / CHARACTERS_PER_ROW)),
  blurOnSubmit: true,
  onSubmitEditing: () => Keyboard.dismiss(),
  style: [styles.input, styles.growing],
});

/** With `multiline`, the box starts as one line and grows with its text. */
export function SearchBox({ label, value, onChange, multiline = false, ...props }) {
  return (
    <View>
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
        {...(multiline && growingProps(value))}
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
  input: { paddingHorizontal: TOUCH_SIZE },
  growing: {
    minHeight: TOUCH_SIZE + spacing.xs,
    maxHeight: scaled(MAX_ROWS * ROW_HEIGHT + spacing.lg),
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  glass: { position: 'absolute', top: 13, left: 13, pointerEvents: 'none' },
  clear: { position: 'absolute', top: 2, right: 2 },
});
