import { TextInput } from 'react-native';
import { makeStyles, radii, spacing, TOUCH_SIZE, type, useColors } from '../styles/theme';

/** A bare text box. In a form, use TextField, which adds the visible label and the error. */
export function Input({ label, isInvalid = false, style, ...props }) {
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={isInvalid}
      placeholderTextColor={useColors().secondary}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        isInvalid && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  input: {
    minHeight: TOUCH_SIZE + spacing.xs,
    minWidth: 0,
    paddingHorizontal: 12,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: type.body.fontSize,
  },
  multiline: {
    minHeight: 112,
    paddingVertical: 12,
    lineHeight: type.body.lineHeight,
    textAlignVertical: 'top',
  },
  invalid: { borderColor: colors.error },
}));
