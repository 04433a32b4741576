import { Fragment, useId } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { countCharacters, formatCount } from '../../../common/text.js';
import { Checkbox } from '../Checkbox';
import { ChipGroup } from '../Chip';
import { Input } from '../Input';
import { Column, Row } from '../Layout';
import { Revealed } from '../Scroller';
import { useHoldSheetOpen } from '../Sheet';
import { Hint, Text } from '../Text';

export function FieldError({ message, ...props }) {
  return message ? (
    <Text role="alert" variant="small" tone="error" {...props}>
      {message}
    </Text>
  ) : null;
}

function Counter({ text, limit }) {
  const count = countCharacters(text.trim());
  return (
    <Hint tone={count > limit ? 'error' : 'secondary'} style={styles.counter}>
      {`${formatCount(count)} / ${formatCount(limit)}`}
    </Hint>
  );
}

/**
 * Binds a control to `form`, with its label above and its error or hint below. `children` is given
 * `{value, onChange, ref, inputProps}`; `limit` adds a character counter. A phone scrolls only to
 * a text box by itself, so a tall control of another kind needs `revealsError`.
 */
export function Field({ form, name, label, hint, limit, revealsError = false, children }) {
  const {
    field: { value, onChange, ref },
    fieldState: { error, isDirty },
    formState,
  } = useController({ control: form.control, name });
  useHoldSheetOpen(isDirty);
  const ErrorFrame = revealsError ? Revealed : Fragment;
  const noteId = useId();
  const hasNote = Boolean(error || hint);
  const inputProps = {
    ref,
    label,
    value,
    onChangeText: onChange,
    isInvalid: Boolean(error),
    'aria-describedby': hasNote ? noteId : undefined,
  };
  return (
    <Column style={styles.field}>
      {label && <Text variant="label">{label}</Text>}
      {children({ value, onChange, ref, inputProps })}
      {(hasNote || limit) && (
        <Row top>
          {error ? (
            <ErrorFrame key={formState.submitCount}>
              <FieldError id={noteId} message={error.message} />
            </ErrorFrame>
          ) : (
            hint && <Hint id={noteId}>{hint}</Hint>
          )}
          {limit && <Counter text={value} limit={limit} />}
        </Row>
      )}
    </Column>
  );
}

export function TextField({ form, name, label, hint, limit, ...props }) {
  return (
    <Field {...{ form, name, label, hint, limit }}>
      {({ inputProps }) => <Input {...inputProps} {...props} />}
    </Field>
  );
}

export function ChoiceField({ options, multiple, ...field }) {
  return (
    <Field {...field}>
      {({ inputProps, ...control }) => (
        <ChipGroup label={field.label} options={options} multiple={multiple} {...control} />
      )}
    </Field>
  );
}

export function CheckboxField({ form, name, ...props }) {
  return (
    <Field form={form} name={name}>
      {({ inputProps, ...control }) => <Checkbox {...control} {...props} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  counter: { marginLeft: 'auto', flexShrink: 0 },
});
