import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import OTPTextInput from 'react-native-otp-textinput';
import { SIGN_IN_CODE_LENGTH } from '../../../common/limits.js';
import { digitsOf } from '../../../common/text';
import { Input } from '../../components/Input';
import { makeStyles, radii, spacing, useColors } from '../../styles/theme';

/** The digits that were typed, or the whole code that was pasted after them. */
function readDigits(text, previous) {
  const digits = digitsOf(text);
  const isWholeCodeAdded = digits.length - previous.length === SIGN_IN_CODE_LENGTH;
  return isWholeCodeAdded ? digits.slice(previous.length) : digits.slice(0, SIGN_IN_CODE_LENGTH);
}

/**
 * The boxes only show the code, because each would keep one character of a paste or an auto-fill.
 * A clear input lies over them and takes the typing.
 */
export function CodeInput({ value, onChangeText, onComplete, isInvalid, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  const [hasFocus, setHasFocus] = useState(false);
  const outlines = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => {
    if (hasFocus && index === value.length) return colors.info;
    return isInvalid ? colors.error : colors.outline;
  });

  function change(text) {
    const code = readDigits(text, value);
    onChangeText(code);
    if (code.length === SIGN_IN_CODE_LENGTH && code !== value) onComplete();
  }

  return (
    <View>
      <View aria-hidden>
        <OTPTextInput
          key={value}
          defaultValue={value}
          inputCount={SIGN_IN_CODE_LENGTH}
          disabled
          tabIndex={-1}
          tintColor={outlines}
          offTintColor={outlines}
          containerStyle={styles.boxes}
          textInputStyle={styles.box}
        />
      </View>
      <Input
        value={value}
        onChangeText={change}
        onSubmitEditing={onComplete}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        isInvalid={isInvalid}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.clear]}
        {...props}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  boxes: { gap: spacing.sm },
  box: {
    flex: 1,
    minWidth: 0,
    height: 56,
    margin: 0,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: radii.md,
    color: colors.text,
  },
  // iOS offers no paste on a view that is fully transparent.
  clear: { opacity: 0.02, color: 'transparent' },
}));
