import send from '@iconify-icons/mdi/send';
import { Platform } from 'react-native';
import { useIsWide } from '../hooks/useIsWide';
import { makeStyles, spacing, TOUCH_SIZE } from '../styles/theme';
import { IconButton } from './Button';
import { Input } from './Input';
import { Row } from './Layout';

/** A text box that grows, with its send button. `button` overrides that IconButton's props. */
export function Composer({ onSend, canSend, button, ...inputProps }) {
  const styles = useStyles();
  const sendsOnEnter = useIsWide() && Platform.OS === 'web';

  function sendOnEnter(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    if (canSend) onSend();
  }

  return (
    <Row style={styles.row}>
      <Input
        multiline
        rows={Platform.select({ web: 1 })}
        onKeyPress={sendsOnEnter ? sendOnEnter : undefined}
        style={styles.input}
        {...inputProps}
      />
      <IconButton
        icon={send}
        label="Send"
        tone="onPrimary"
        size={20}
        disabled={!canSend}
        onPress={onSend}
        style={styles.button}
        {...button}
      />
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    maxHeight: 160,
    paddingHorizontal: spacing.md,
    paddingVertical: 9.5,
    borderRadius: TOUCH_SIZE / 2,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  button: { backgroundColor: colors.primary },
}));
